export const PAPERS = ["a4", "letter"] as const;
export type Paper = (typeof PAPERS)[number];

/** In whole points, because expo-print takes integers on Android. */
export const PAPER_SIZES: Record<Paper, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

const LETTER_REGIONS = ["BZ", "CA", "CL", "CO", "CR", "GT", "MX", "NI", "PA", "PH", "PR", "SV", "US", "VE"];

/** The usual paper in the region of a BCP 47 tag such as "es-MX". */
export function getDefaultPaper(languageTag: string): Paper {
  return languageTag.split("-").some((subtag) => LETTER_REGIONS.includes(subtag)) ? "letter" : "a4";
}

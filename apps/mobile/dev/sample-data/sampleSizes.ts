/** The days of history in each sample that `npm run dev -- --sample` accepts. */
export const SAMPLE_DAY_COUNTS = { "first-day": 0, year: 365, "15-years": 5479 } as const;

export function getSampleDayCount(sampleName: string): number {
  const entry = Object.entries(SAMPLE_DAY_COUNTS).find(([name]) => name === sampleName);
  if (!entry)
    throw new RangeError(`sample must be one of ${Object.keys(SAMPLE_DAY_COUNTS).join(", ")}, received ${sampleName}`);
  return entry[1];
}

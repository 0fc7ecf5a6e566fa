import { childColors } from "@two-skies/ui";

/** A dark border inside a cream ring, so that the selection shows on light and dark backgrounds. */
export const selectedCardStyle = {
  borderColor: childColors.text,
  boxShadow: `0px 0px 0px 3px ${childColors.card}`,
} as const;

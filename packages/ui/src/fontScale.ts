import { useWindowDimensions } from "react-native";

export const MAX_FONT_SCALE = 2;
const MAX_REGULAR_FONT_SCALE = 1.3;

/** Large variants grow less. Each still ends larger than body text at `MAX_FONT_SCALE`. */
const MAX_VARIANT_FONT_SCALES: Record<string, number> = { display: 1.3, title: 1.6, heading: 1.8 };

export function getMaxFontScale(variant: string): number {
  return MAX_VARIANT_FONT_SCALES[variant] ?? MAX_FONT_SCALE;
}

/** The factor by which a layout must grow with body text, from 1 to `MAX_FONT_SCALE`. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}

/** True when the system's text size needs the width that columns and decorative icons take. */
export function useIsLargeText(): boolean {
  return useFontScale() > MAX_REGULAR_FONT_SCALE;
}

import { isTabletSize, spacing } from "@two-skies/ui";
import { useWindowDimensions } from "react-native";

const MIN_REGULAR_SIZE = { width: 360, height: 700 };
const MIN_LARGE_SIDE = 700;

export type SizeClass = "compact" | "regular" | "large";

type ChildLayout = {
  /** Selects the sizes of text and pictures. A small tablet has the tablet layout with the regular sizes. */
  sizeClass: SizeClass;
  /** A phone as small as 320 × 568. */
  isCompact: boolean;
  isTablet: boolean;
  isLandscape: boolean;
  /** The space between the content and the edge of the window. */
  margin: number;
};

export function useChildLayout(): ChildLayout {
  const { width, height } = useWindowDimensions();
  const isTablet = isTabletSize({ width, height });
  const isCompact = !isTablet && (width < MIN_REGULAR_SIZE.width || height < MIN_REGULAR_SIZE.height);
  const layout = { isCompact, isTablet, isLandscape: width > height };

  if (isCompact) return { ...layout, sizeClass: "compact", margin: spacing.sm };
  if (!isTablet) return { ...layout, sizeClass: "regular", margin: spacing.md };
  return { ...layout, sizeClass: Math.min(width, height) < MIN_LARGE_SIDE ? "regular" : "large", margin: spacing.lg };
}

import { spacing } from "@two-skies/ui";
import { useWindowDimensions } from "react-native";

type ChildLayout = {
  /** A phone as small as 320 × 568. */
  isCompact: boolean;
  isTablet: boolean;
  isLandscape: boolean;
  /** The space between the content and the edge of the window. */
  margin: number;
};

export function useChildLayout(): ChildLayout {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= 600;
  const isCompact = !isTablet && (width < 360 || height < 700);
  const phoneMargin = isCompact ? spacing.sm : spacing.md;
  return { isCompact, isTablet, isLandscape: width > height, margin: isTablet ? spacing.lg : phoneMargin };
}

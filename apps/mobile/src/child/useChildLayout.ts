import { isTabletSize, spacing, useSizeClass } from "@two-skies/ui";
import { useWindowDimensions } from "react-native";

type ChildLayout = {
  /** A phone as small as 320 × 568. */
  isCompact: boolean;
  isTablet: boolean;
  isLandscape: boolean;
  /** The space between the content and the edge of the window. */
  margin: number;
  /** The picture at the start of a row, such as an event's. */
  rowPictureSize: number;
};

const LENGTHS = {
  compact: { margin: spacing.sm, rowPictureSize: 40 },
  regular: { margin: spacing.md, rowPictureSize: 40 },
  large: { margin: spacing.lg, rowPictureSize: 48 },
};

export function useChildLayout(): ChildLayout {
  const window = useWindowDimensions();
  const sizeClass = useSizeClass();
  return {
    ...LENGTHS[sizeClass],
    isCompact: sizeClass === "compact",
    isTablet: isTabletSize(window),
    isLandscape: window.width > window.height,
  };
}

import { spacing, touchTarget } from "@two-skies/ui";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useChildLayout } from "@/child/useChildLayout";
import { WEEKDAY_ROW_HEIGHT } from "./MonthGrid";

const MIN_GRID_WIDTH = 7 * touchTarget.minimum;
const MIN_GRID_HEIGHT = WEEKDAY_ROW_HEIGHT + 6 * touchTarget.minimum;
/** The header, the legend, the pagination bar and the gaps between them, at the default text size. */
const RESERVED_HEIGHTS = { compact: 208, regular: 252 };
/** On a tablet the selected day takes the rest of the width in landscape, and of the height in portrait. */
const TABLET_MONTH_RATIO = 0.62;

export type MonthCardSize = { width: number; height: number; padding: number };

/** The largest month card that leaves the whole calendar visible without scrolling. */
export function useMonthCardSize(): MonthCardSize {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { isCompact, isTablet, isLandscape, margin } = useChildLayout();
  const padding = spacing.sm;
  const safeWidth = window.width - insets.left - insets.right;
  const safeHeight = window.height - insets.top - insets.bottom;
  const reservedHeight = isCompact ? RESERVED_HEIGHTS.compact : RESERVED_HEIGHTS.regular;
  const width = safeWidth - 2 * margin;
  const height = Math.max(safeHeight - reservedHeight, MIN_GRID_HEIGHT + 2 * padding);

  if (isTablet && isLandscape) return { width: width * TABLET_MONTH_RATIO, height, padding };
  if (isTablet) return { width, height: height * TABLET_MONTH_RATIO, padding };
  // On the narrowest phones, seven touch targets fit only if the card also covers the margins.
  if (width - 2 * padding < MIN_GRID_WIDTH) return { width: safeWidth, height, padding: 2 };
  return { width, height, padding };
}

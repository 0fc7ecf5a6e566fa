import { spacing, touchTarget, useFontScale } from "@two-skies/ui";
import { useChildLayout } from "@/child/useChildLayout";
import { useContentSize, type Size } from "@/child/useContentSize";
import { getCellHeightRatio } from "./cellMetrics";
import { WEEKDAY_ROW_HEIGHT } from "./MonthGrid";

const MIN_GRID_WIDTH = 7 * touchTarget.minimum;
const MIN_GRID_HEIGHT = WEEKDAY_ROW_HEIGHT + 6 * touchTarget.minimum;
/** The legend and the gap above it, at the default text size. */
const LEGEND_HEIGHTS = { compact: 64, phone: 98, tablet: 62 };
/** On a tablet the selected day takes the rest of the width in landscape, and of the height in portrait. */
const TABLET_MONTH_RATIO = 0.6;
const MAX_PHONE_HEIGHT_RATIO = 1.6;

export type MonthCardSize = Size & { padding: number };

/** With enlarged text the rows are taller, and the screen scrolls. */
export function useMonthCardSize(): MonthCardSize {
  const size = useFittingCardSize();
  return { ...size, height: size.height * getCellHeightRatio(useFontScale()) };
}

/** The largest month card that leaves the whole calendar visible at the default text size. */
function useFittingCardSize(): MonthCardSize {
  const { isCompact, isTablet, isLandscape, margin } = useChildLayout();
  const { width, height: contentHeight } = useContentSize({
    maxContentWidth: Infinity,
    footerHeight: touchTarget.child,
  });
  const padding = spacing.sm;

  if (isTablet) {
    const height = contentHeight - LEGEND_HEIGHTS.tablet;
    return isLandscape
      ? { width: width * TABLET_MONTH_RATIO, height, padding }
      : { width, height: height * TABLET_MONTH_RATIO, padding };
  }

  const freeHeight = contentHeight - (isCompact ? LEGEND_HEIGHTS.compact : LEGEND_HEIGHTS.phone);
  const height = Math.max(Math.min(freeHeight, width * MAX_PHONE_HEIGHT_RATIO), MIN_GRID_HEIGHT + 2 * padding);
  // On the narrowest phones, seven touch targets fit only if the card also covers the margins.
  if (width - 2 * padding < MIN_GRID_WIDTH) return { width: width + 2 * margin, height, padding: spacing.xs };
  return { width, height, padding };
}

import { spacing, touchTarget, useFontScale } from "@two-skies/ui";
import { useChildLayout } from "@/child/useChildLayout";
import { useContentSize, type Size } from "@/child/useContentSize";
import { getEnlargedCellHeight } from "./cellMetrics";
import { WEEKDAY_ROW_HEIGHT } from "./MonthGrid";
import { useHasDayPanel } from "./useHasDayPanel";

const MAX_ROW_COUNT = 6;
const MIN_GRID_WIDTH = 7 * touchTarget.minimum;
const MIN_GRID_HEIGHT = WEEKDAY_ROW_HEIGHT + MAX_ROW_COUNT * touchTarget.minimum;
/** The legend and the gap above it, at the default text size. */
const LEGEND_HEIGHTS = { compact: 64, phone: 98, tablet: 62 };
/** On a tablet the selected day takes the rest of the width in landscape, and of the height in portrait. */
const TABLET_MONTH_RATIO = 0.6;
const MAX_PHONE_HEIGHT_RATIO = 1.6;

export type MonthCardSize = Size & { padding: number };

/** Enlarged text can need taller rows, and the screen then scrolls. */
export function useMonthCardSize(): MonthCardSize {
  const fontScale = useFontScale();
  const { width, height, padding } = useFittingCardSize();
  const cellWidth = (width - 2 * padding) / 7;
  const cellHeight = (height - 2 * padding - WEEKDAY_ROW_HEIGHT) / MAX_ROW_COUNT;
  const rowsHeight = MAX_ROW_COUNT * getEnlargedCellHeight(cellWidth, cellHeight, fontScale);
  return { width, height: 2 * padding + WEEKDAY_ROW_HEIGHT * fontScale + rowsHeight, padding };
}

/** The largest month card that leaves the whole calendar visible at the default text size. */
function useFittingCardSize(): MonthCardSize {
  const { isCompact, isLandscape, margin } = useChildLayout();
  const hasDayPanel = useHasDayPanel();
  const { width, height: contentHeight } = useContentSize({
    maxContentWidth: Infinity,
    footerHeight: touchTarget.child,
  });
  const padding = spacing.sm;

  if (hasDayPanel) {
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

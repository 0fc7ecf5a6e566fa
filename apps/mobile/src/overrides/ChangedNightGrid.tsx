import { addDays, countNights, isDateInRange, listScheduleDays, type DateRange, type Schedule } from "@two-skies/core";
import type { ReactNode } from "react";
import { selectHomeNames } from "@/profile/profileSelectors";
import { NightGrid } from "@/schedule/NightGrid";
import { useAppSelector } from "@/store/hooks";

const MAX_TILE_COUNT = 35;

type Props = { schedule: Schedule; range: DateRange; changedRanges: DateRange[] };

/**
 * `range` centered among its neighboring nights, with the changed nights in color. It repeats the text of the preview,
 * so it is left out for a range of more than about a month.
 */
export function ChangedNightGrid({ schedule, range, changedRanges }: Props): ReactNode {
  const homeNames = useAppSelector(selectHomeNames);
  const nightCount = countNights(range);
  const tileCount = Math.ceil((nightCount + 2) / 7) * 7;
  if (tileCount > MAX_TILE_COUNT) return null;

  const startDate = addDays(range.startDate, -Math.floor((tileCount - nightCount) / 2));
  return (
    <NightGrid
      startDate={startDate}
      endDate={addDays(startDate, tileCount - 1)}
      days={listScheduleDays(schedule, startDate, tileCount)}
      homeNames={homeNames}
      isDateMuted={(date) => !changedRanges.some((changedRange) => isDateInRange(date, changedRange))}
    />
  );
}

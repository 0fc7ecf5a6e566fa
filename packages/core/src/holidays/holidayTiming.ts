import type { DateRange } from "../dates/dateRange";
import { countDaysBetween, getDateParts } from "../dates/isoDate";
import {
  getEarliestAnchorYear,
  getHolidayAnchorDate,
  getHolidayNights,
  type HolidayTiming,
} from "../schedule/holidayOccurrences";
import type { IsoDate } from "../schemas/primitives";
import type { HolidayAnchor } from "../schemas/schedule";

/** The earliest nights of `timing` that end on or after `today`, whichever home has them. */
export function getNextHolidayNights(timing: HolidayTiming, today: IsoDate): DateRange {
  let year = getEarliestAnchorYear(timing, today);
  while (getHolidayNights(timing, year).endDate < today) year++;
  return getHolidayNights(timing, year);
}

/** The days from the nearest date of `anchor` to `date`, which can be in the year before or after it. */
export function getOffsetFromAnchor(anchor: HolidayAnchor, date: IsoDate): number {
  const { year } = getDateParts(date);
  return [year - 1, year, year + 1]
    .map((anchorYear) => countDaysBetween(getHolidayAnchorDate(anchor, anchorYear), date))
    .reduce((nearest, offset) => (Math.abs(offset) < Math.abs(nearest) ? offset : nearest));
}

import { isDateInRange, type DateRange } from "../dates/dateRange";
import { addDays, countDaysBetween, fromDateParts, getDateParts } from "../dates/isoDate";
import { getHolidayAnchorDate } from "../schedule/holidayOccurrences";
import type { IsoDate } from "../schemas/primitives";
import type { HolidayAnchor, HolidayRule } from "../schemas/schedule";

/** The fields of a rule that decide its nights. */
export type HolidayTiming = Pick<HolidayRule, "anchor" | "startOffsetDays" | "nightCount">;

/** The earliest nights of `timing` that end on or after `today`, whichever home has them. */
export function getNextHolidayNights(timing: HolidayTiming, today: IsoDate): DateRange {
  const { year } = getDateParts(addDays(today, -(timing.startOffsetDays + timing.nightCount - 1)));
  const nights = getHolidayNights(timing, year);
  return nights.endDate >= today ? nights : getHolidayNights(timing, year + 1);
}

/** The days from the nearest date of `anchor` to `date`, which can be in the year before or after it. */
export function getOffsetFromAnchor(anchor: HolidayAnchor, date: IsoDate): number {
  const { year } = getDateParts(date);
  return [year - 1, year, year + 1]
    .map((anchorYear) => countDaysBetween(getHolidayAnchorDate(anchor, anchorYear), date))
    .reduce((nearest, offset) => (Math.abs(offset) < Math.abs(nearest) ? offset : nearest));
}

/** Whether February 29 is a night of `range` other than the first, which a common year would not have. */
export function hasExtraLeapNight(range: DateRange): boolean {
  return [range.startDate, range.endDate]
    .map((date) => fromDateParts({ ...getDateParts(date), month: 2, day: 29 }))
    .some((date) => getDateParts(date).day === 29 && date !== range.startDate && isDateInRange(date, range));
}

/** Whether the first or last night of a fixed date has another month and day in a leap year. */
export function shiftsInLeapYears(timing: HolidayTiming): boolean {
  if (timing.anchor.kind !== "fixed_date") return false;
  const monthDayRanges = [2026, 2027, 2028, 2029]
    .map((year) => getHolidayNights(timing, year))
    .map(({ startDate, endDate }) => `${startDate.slice(5)}/${endDate.slice(5)}`);
  return new Set(monthDayRanges).size > 1;
}

function getHolidayNights({ anchor, startOffsetDays, nightCount }: HolidayTiming, year: number): DateRange {
  const startDate = addDays(getHolidayAnchorDate(anchor, year), startOffsetDays);
  return { startDate, endDate: addDays(startDate, nightCount - 1) };
}

import type { DateRange } from "../dates/dateRange";
import { fromDateParts, getDateParts } from "../dates/isoDate";
import type { IsoDate } from "../schemas/primitives";

const PAST_MONTH_COUNT = 12;
export const FUTURE_MONTH_COUNT = 24;

/** The first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  const { year, month } = getDateParts(date);
  const monthIndex = year * 12 + month - 1 + monthOffset;
  return fromDateParts({ year: Math.floor(monthIndex / 12), month: (monthIndex % 12) + 1, day: 1 });
}

export function getMonthEnd(date: IsoDate): IsoDate {
  return fromDateParts({ ...getDateParts(date), day: 31 });
}

/** The dates that the calendar shows: whole months, from 12 before the current one to 24 after it. */
export function getCalendarRange(today: IsoDate): DateRange {
  return {
    startDate: getMonthStart(today, -PAST_MONTH_COUNT),
    endDate: getMonthEnd(getMonthStart(today, FUTURE_MONTH_COUNT)),
  };
}

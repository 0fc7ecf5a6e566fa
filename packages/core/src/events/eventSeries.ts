import { addDays, countDaysBetween, fromDateParts, getDateParts } from "../dates/isoDate";
import type { RecurrenceFrequency } from "../schemas/event";
import type { IsoDate } from "../schemas/primitives";

/** The longest distance between two consecutive dates of a series. */
export const MAX_INTERVAL_DAYS = { weekly: 7, biweekly: 14, yearly: 366 } as const;

/** The dates of a repeating event, skipped or not. `date` has index 0. */
export type EventSeries = { date: IsoDate; frequency: RecurrenceFrequency; endDate?: IsoDate };

/** Ignores `endDate`. */
export function getSeriesDate({ date, frequency }: EventSeries, index: number): IsoDate {
  if (frequency !== "yearly") return addDays(date, index * MAX_INTERVAL_DAYS[frequency]);
  const dateParts = getDateParts(date);
  return fromDateParts({ ...dateParts, year: dateParts.year + index });
}

/** The index of the first date of `series` on or after `date`. Ignores `endDate`. */
export function findSeriesIndex(series: EventSeries, date: IsoDate): number {
  let index = Math.max(Math.floor(countDaysBetween(series.date, date) / MAX_INTERVAL_DAYS[series.frequency]), 0);
  while (countDaysBetween(getSeriesDate(series, index), date) > 0) index++;
  return index;
}

type SeriesPage = { dates: IsoDate[]; hasPrevious: boolean; hasNext: boolean };

const SERIES_PAGE_SIZE = 12;

/** Page 0 starts with the next date from `today`, or ends with the last date of a series that has ended. */
export function getSeriesPage(series: EventSeries, today: IsoDate, pageOffset: number): SeriesPage {
  const dateCount = series.endDate ? findSeriesIndex(series, addDays(series.endDate, 1)) : Infinity;
  const nextIndex = findSeriesIndex(series, today);
  const pageIndex = (nextIndex < dateCount ? nextIndex : dateCount - SERIES_PAGE_SIZE) + pageOffset * SERIES_PAGE_SIZE;
  const startIndex = Math.max(pageIndex, 0);
  const endIndex = Math.min(pageIndex + SERIES_PAGE_SIZE, dateCount);
  return {
    dates: Array.from({ length: endIndex - startIndex }, (_, offset) => getSeriesDate(series, startIndex + offset)),
    hasPrevious: startIndex > 0,
    hasNext: endIndex < dateCount,
  };
}

/** An end date from which to start picking: that of the fourth date from `today`. */
export function getDefaultEndDate(series: EventSeries, today: IsoDate): IsoDate {
  return getSeriesDate(series, findSeriesIndex(series, today) + 3);
}

import type { IsoDate, IsoWeekday } from "../schemas/primitives";

const MILLISECONDS_PER_DAY = 86_400_000;

/** Days since 1970-01-01. Computed in UTC, so neither the time zone nor daylight saving affects it. */
export function toEpochDay(date: IsoDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromEpochDay(epochDay: number): IsoDate {
  return new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

export function getIsoWeekday(date: IsoDate): IsoWeekday {
  return (new Date(date).getUTCDay() || 7) as IsoWeekday;
}

export function listDates(startDate: IsoDate, dayCount: number): IsoDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { getISOWeek } from "date-fns/getISOWeek";
import { floorMod } from "../floorMod";
import { ISO_WEEKDAYS, type IsoDate, type IsoWeekday } from "../schemas/primitives";

const MILLISECONDS_PER_DAY = 86_400_000;

/** Days since 1970-01-01. Computed in UTC, so neither the time zone nor daylight saving affects it. */
function toEpochDay(date: IsoDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

function fromEpochDay(epochDay: number): IsoDate {
  return new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function getIsoWeekday(date: IsoDate): IsoWeekday {
  return (new Date(date).getUTCDay() || 7) as IsoWeekday;
}

export function listDates(startDate: IsoDate, dayCount: number): IsoDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** `month` is 1 to 12. */
export type DateParts = { year: number; month: number; day: number };

export function getDateParts(date: IsoDate): DateParts {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

export function isSameYear(firstDate: IsoDate, secondDate: IsoDate): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

/** A `day` beyond the end of the month falls back to its last day, so February 29 is the 28th in a common year. */
export function fromDateParts({ year, month, day }: DateParts): IsoDate {
  const lastDay = getDaysInMonth(new Date(year, month - 1, 15));
  return fromEpochDay(Date.UTC(year, month - 1, Math.min(day, lastDay)) / MILLISECONDS_PER_DAY);
}

/** The latest date on or before `date` that falls on `firstDayOfWeek`. */
export function getStartOfWeek(date: IsoDate, firstDayOfWeek: IsoWeekday): IsoDate {
  return addDays(date, -floorMod(getIsoWeekday(date) - firstDayOfWeek, 7));
}

export function listWeekdays(firstDayOfWeek: IsoWeekday): IsoWeekday[] {
  return [...ISO_WEEKDAYS.slice(firstDayOfWeek - 1), ...ISO_WEEKDAYS.slice(0, firstDayOfWeek - 1)];
}

export function getIsoWeekNumber(date: IsoDate): number {
  const { year, month, day } = getDateParts(date);
  return getISOWeek(new Date(year, month - 1, day, 12));
}

import { compareStrings } from "../compareStrings";
import { isDateInRange, type DateRange } from "../dates/dateRange";
import { addDays, countDaysBetween, fromDateParts, getDateParts } from "../dates/isoDate";
import { floorMod } from "../floorMod";
import type { CalendarEvent } from "../schemas/event";
import type { IsoDate } from "../schemas/primitives";

/** The longest distance between two consecutive dates of a series. */
export const MAX_INTERVAL_DAYS = { weekly: 7, biweekly: 14, yearly: 366 } as const;

export type EventOccurrence = { event: CalendarEvent; date: IsoDate };

/** The occurrences in `range`, by date and then by time. An event without a time comes first on its day. */
export function listEventOccurrences(events: CalendarEvent[], range: DateRange): EventOccurrence[] {
  return events
    .filter((event) => canOccurInRange(event, range))
    .flatMap((event) => listOccurrenceDates(event, range).map((date) => ({ event, date })))
    .sort(compareOccurrences);
}

export function compareOccurrences(first: EventOccurrence, second: EventOccurrence): number {
  return compareStrings(first.date, second.date) || compareStrings(first.event.time ?? "", second.event.time ?? "");
}

function canOccurInRange({ date, recurrence }: CalendarEvent, range: DateRange): boolean {
  const lastDate = recurrence ? (recurrence.endDate ?? range.endDate) : date;
  return range.startDate <= lastDate && date <= range.endDate;
}

export function listOccurrenceDates(
  { date, recurrence }: Pick<CalendarEvent, "date" | "recurrence">,
  range: DateRange,
): IsoDate[] {
  if (!recurrence) return [date];
  const activeRange = {
    startDate: date > range.startDate ? date : range.startDate,
    endDate: recurrence.endDate && recurrence.endDate < range.endDate ? recurrence.endDate : range.endDate,
  };
  const dates =
    recurrence.frequency === "yearly"
      ? listYearlyDates(date, activeRange)
      : listIntervalDates(date, MAX_INTERVAL_DAYS[recurrence.frequency], activeRange);
  return dates.filter((candidate) => !recurrence.skippedDates.includes(candidate));
}

function listIntervalDates(firstDate: IsoDate, intervalDays: number, range: DateRange): IsoDate[] {
  const offsetDays = floorMod(countDaysBetween(range.startDate, firstDate), intervalDays);
  const dates: IsoDate[] = [];
  for (let date = addDays(range.startDate, offsetDays); date <= range.endDate; date = addDays(date, intervalDays)) {
    dates.push(date);
  }
  return dates;
}

function listYearlyDates(firstDate: IsoDate, range: DateRange): IsoDate[] {
  const dates: IsoDate[] = [];
  for (let year = getDateParts(range.startDate).year; year <= getDateParts(range.endDate).year; year++) {
    dates.push(fromDateParts({ ...getDateParts(firstDate), year }));
  }
  return dates.filter((date) => isDateInRange(date, range));
}

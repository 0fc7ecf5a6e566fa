import { compareStrings } from "../compareStrings";
import type { DateRange } from "../dates/dateRange";
import type { CalendarEvent } from "../schemas/event";
import type { IsoDate } from "../schemas/primitives";
import { findSeriesIndex, getSeriesDate } from "./eventSeries";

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
  const series = { date, frequency: recurrence.frequency };
  const endDate = recurrence.endDate && recurrence.endDate < range.endDate ? recurrence.endDate : range.endDate;
  const dates: IsoDate[] = [];
  for (let index = findSeriesIndex(series, range.startDate); ; index++) {
    const seriesDate = getSeriesDate(series, index);
    if (seriesDate > endDate) return dates;
    if (!recurrence.skippedDates.includes(seriesDate)) dates.push(seriesDate);
  }
}

import { addDays } from "../dates/isoDate";
import type { CalendarEvent } from "../schemas/event";
import type { IsoDate } from "../schemas/primitives";
import { compareOccurrences, listOccurrenceDates, type EventOccurrence } from "./eventOccurrences";
import { MAX_INTERVAL_DAYS } from "./eventSeries";

/** Each event once: upcoming with its next date, the soonest first, or past with its last date, the latest first. */
export function groupEvents(
  events: CalendarEvent[],
  today: IsoDate,
): { upcoming: EventOccurrence[]; past: EventOccurrence[] } {
  const occurrences = events.map((event) => ({ event, date: findNearestDate(event, today) }));
  const isUpcoming = ({ event, date }: EventOccurrence): boolean =>
    date >= today && !event.recurrence?.skippedDates.includes(date);
  return {
    upcoming: occurrences.filter(isUpcoming).sort(compareOccurrences),
    past: occurrences
      .filter((occurrence) => !isUpcoming(occurrence))
      .sort((first, second) => compareOccurrences(second, first)),
  };
}

/** The next occurrence, or else the last one, or else the first date if every occurrence is skipped. */
function findNearestDate(event: CalendarEvent, today: IsoDate): IsoDate {
  const { date, recurrence } = event;
  if (!recurrence) return date;
  const searchDays = (recurrence.skippedDates.length + 1) * MAX_INTERVAL_DAYS[recurrence.frequency];
  const startDate = date > today ? date : today;
  const [nextDate] = listOccurrenceDates(event, { startDate, endDate: addDays(startDate, searchDays) });
  if (nextDate) return nextDate;
  const endDate = recurrence.endDate ?? today;
  return listOccurrenceDates(event, { startDate: addDays(endDate, -searchDays), endDate }).pop() ?? date;
}

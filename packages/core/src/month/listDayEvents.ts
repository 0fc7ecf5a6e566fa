import { listEventOccurrences } from "../events/eventOccurrences";
import type { CalendarEvent } from "../schemas/event";
import type { IsoDate } from "../schemas/primitives";

/** The events that occur on `date`, in time order. */
export function listDayEvents(events: CalendarEvent[], date: IsoDate): CalendarEvent[] {
  return listEventOccurrences(events, { startDate: date, endDate: date }).map(({ event }) => event);
}

import { listEventOccurrences, type CalendarEvent, type IsoDate } from "@two-skies/core";
import { useMemo } from "react";
import { selectEvents } from "@/events/eventsSlice";
import { useAppSelector } from "@/store/hooks";

/** The events that occur on `date`, in time order. */
export function useDayEvents(date: IsoDate): CalendarEvent[] {
  const events = useAppSelector(selectEvents);
  return useMemo(
    () => listEventOccurrences(events, { startDate: date, endDate: date }).map(({ event }) => event),
    [events, date],
  );
}

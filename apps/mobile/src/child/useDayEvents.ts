import { listDayEvents, type CalendarEvent, type IsoDate } from "@two-skies/core";
import { useMemo } from "react";
import { selectEvents } from "@/events/eventsSlice";
import { useAppSelector } from "@/store/hooks";

export function useDayEvents(date: IsoDate): CalendarEvent[] {
  const events = useAppSelector(selectEvents);
  return useMemo(() => listDayEvents(events, date), [events, date]);
}

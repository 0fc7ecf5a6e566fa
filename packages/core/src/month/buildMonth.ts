import { getDateParts, getIsoWeekday, listWeekdays } from "../dates/isoDate";
import { listEventOccurrences } from "../events/eventOccurrences";
import { listScheduleDays, type ScheduleDay } from "../schedule/scheduleDays";
import type { CalendarEvent } from "../schemas/event";
import type { Home, IsoDate, IsoWeekday } from "../schemas/primitives";
import type { Schedule } from "../schemas/schedule";
import { getMonthEnd, getMonthStart } from "./monthDates";

export type GridPosition = { rowIndex: number; columnIndex: number };

export type MonthDay = ScheduleDay & GridPosition & { dayOfMonth: number; events: CalendarEvent[] };

/** Consecutive nights in one home within one row. */
export type HomeSegment = GridPosition & { home: Home; dayCount: number };

export type CalendarMonth = {
  startDate: IsoDate;
  /** The weekday of each column. */
  weekdays: IsoWeekday[];
  rowCount: number;
  days: MonthDay[];
  segments: HomeSegment[];
};

export type MonthSource = { schedule: Schedule; events: CalendarEvent[]; firstDayOfWeek: IsoWeekday };

/** The month that contains `date`, as a grid of seven columns. */
export function buildMonth({ schedule, events, firstDayOfWeek }: MonthSource, date: IsoDate): CalendarMonth {
  const startDate = getMonthStart(date);
  const endDate = getMonthEnd(date);
  const weekdays = listWeekdays(firstDayOfWeek);
  const firstCellIndex = weekdays.indexOf(getIsoWeekday(startDate));
  const occurrences = listEventOccurrences(events, { startDate, endDate });

  const days = listScheduleDays(schedule, startDate, getDateParts(endDate).day).map((day, index) => ({
    ...day,
    dayOfMonth: index + 1,
    rowIndex: Math.floor((firstCellIndex + index) / 7),
    columnIndex: (firstCellIndex + index) % 7,
    events: occurrences.filter((occurrence) => occurrence.date === day.date).map(({ event }) => event),
  }));

  const rowCount = Math.ceil((firstCellIndex + days.length) / 7);
  return { startDate, weekdays, rowCount, days, segments: listHomeSegments(days) };
}

function listHomeSegments(days: MonthDay[]): HomeSegment[] {
  const segments: HomeSegment[] = [];
  for (const { home, rowIndex, columnIndex } of days) {
    const lastSegment = segments.at(-1);
    if (lastSegment?.home === home && lastSegment.rowIndex === rowIndex) lastSegment.dayCount += 1;
    else segments.push({ home, rowIndex, columnIndex, dayCount: 1 });
  }
  return segments;
}

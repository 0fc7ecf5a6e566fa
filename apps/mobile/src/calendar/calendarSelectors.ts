import { createSelector } from "@reduxjs/toolkit";
import {
  countDaysBetween,
  getCalendarRange,
  getScheduleDay,
  listDayEvents,
  type CalendarEvent,
  type IsoDate,
  type MonthSource,
  type Mood,
  type ScheduleDay,
} from "@two-skies/core";
import { selectToday } from "@/clock/clockSlice";
import { selectEvents } from "@/events/eventsSlice";
import { selectFirstDayOfWeek } from "@/locale/localeSelectors";
import { selectMoodForDate } from "@/mood/moodSelectors";
import { selectSchedule } from "@/schedule/scheduleSelectors";
import { selectTodayStatus } from "@/schedule/todaySelectors";
import type { RootState } from "@/store/types";

export type DayDetails = ScheduleDay & {
  /** Days from today: 0 is today, and a past day is negative. */
  dayOffset: number;
  isSwitchPast: boolean;
  events: CalendarEvent[];
  /** Only on a past day. */
  mood: Mood | undefined;
};

export const selectMonthSource = createSelector(
  [selectSchedule, selectEvents, selectFirstDayOfWeek],
  (schedule, events, firstDayOfWeek): MonthSource => ({ schedule, events, firstDayOfWeek }),
);

export const selectCalendarRange = createSelector([selectToday], getCalendarRange);

/** Null without a pattern, as after a reset. */
export const selectDayDetails = createSelector(
  [selectSchedule, selectEvents, selectTodayStatus, selectMoodForDate, (_state: RootState, date: IsoDate) => date],
  (schedule, events, todayStatus, mood, date): DayDetails | null => {
    if (todayStatus === null) return null;
    const dayOffset = countDaysBetween(todayStatus.day.date, date);
    return {
      ...getScheduleDay(schedule, date),
      dayOffset,
      isSwitchPast: dayOffset === 0 ? todayStatus.pendingSwitchTime === null : dayOffset < 0,
      events: listDayEvents(events, date),
      mood: dayOffset < 0 ? mood : undefined,
    };
  },
);

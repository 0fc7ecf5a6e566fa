import { createSelector } from "@reduxjs/toolkit";
import {
  addDays,
  findNextSwitch,
  isSwitchPending,
  listEventOccurrences,
  listScheduleDays,
  type NextSwitch,
  type ScheduleDay,
  type TimeOfDay,
} from "@two-skies/core";
import { selectTimeOfDay, selectToday } from "@/clock/clockSlice";
import { selectEvents } from "@/events/eventsSlice";
import type { RootState } from "@/store/types";
import { selectHasPattern, selectSchedule } from "./scheduleSelectors";

const UPCOMING_DAY_COUNT = 7;

export type TodayStatus = {
  day: ScheduleDay;
  /** Today's switch time until it has passed, otherwise null. */
  pendingSwitchTime: TimeOfDay | null;
  nextSwitch: NextSwitch | null;
};

/** Today and the six days after it. Empty without a pattern, as after a reset. */
export const selectUpcomingDays = createSelector(
  [selectHasPattern, selectSchedule, selectToday],
  (hasPattern, schedule, today): ScheduleDay[] =>
    hasPattern ? listScheduleDays(schedule, today, UPCOMING_DAY_COUNT) : [],
);

export const selectUpcomingOccurrences = createSelector([selectEvents, selectToday], (events, today) =>
  listEventOccurrences(events, { startDate: today, endDate: addDays(today, UPCOMING_DAY_COUNT - 1) }),
);

function selectPendingSwitchTime(state: RootState): TimeOfDay | null {
  const [day] = selectUpcomingDays(state);
  return day && isSwitchPending(day, selectTimeOfDay(state)) ? day.switchTime : null;
}

/** The time of day is not an input, so the result keeps its identity across minute ticks. */
export const selectTodayStatus = createSelector(
  [selectSchedule, selectUpcomingDays, selectPendingSwitchTime],
  (schedule, [day], pendingSwitchTime): TodayStatus | null =>
    day ? { day, pendingSwitchTime, nextSwitch: findNextSwitch(schedule, day.date) } : null,
);

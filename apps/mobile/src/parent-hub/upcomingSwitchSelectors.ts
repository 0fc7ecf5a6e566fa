import { createSelector } from "@reduxjs/toolkit";
import { getScheduleDay, type ScheduleDay } from "@two-skies/core";
import { selectSchedule } from "@/schedule/scheduleSelectors";
import { selectTodayStatus } from "@/schedule/todaySelectors";

/**
 * The day of the next switch, which is today until today's switch time. Without a switch in the next year it is today
 * with a null `switchTime`. Null without a pattern, as after a reset.
 */
export const selectUpcomingSwitchDay = createSelector(
  [selectSchedule, selectTodayStatus],
  (schedule, status): ScheduleDay | null => {
    if (!status) return null;
    const { day, pendingSwitchTime, nextSwitch } = status;
    if (pendingSwitchTime) return day;
    return nextSwitch ? getScheduleDay(schedule, nextSwitch.date) : { ...day, switchTime: null };
  },
);

import { createSelector } from "@reduxjs/toolkit";
import { findDailyRecord, listStreakEntries, type IsoDate, type Mood, type MoodEntry } from "@two-skies/core";
import { selectToday } from "@/clock/clockSlice";
import { selectHasPattern, selectSchedule } from "@/schedule/scheduleSelectors";
import { selectSettings } from "@/settings/settingsSlice";
import type { RootState } from "@/store/types";

const selectMoodEntries = (state: RootState): MoodEntry[] => state.calendar.moodEntries;

export const selectMoodForDate = (state: RootState, date: IsoDate): Mood | undefined =>
  findDailyRecord(selectMoodEntries(state), date)?.mood;

export const selectTodayMood = (state: RootState): Mood | undefined => selectMoodForDate(state, selectToday(state));

export const selectStreakEntries = createSelector(
  [selectHasPattern, selectMoodEntries, selectToday, selectSchedule, selectSettings],
  (hasPattern, moodEntries, today, schedule, { deviceHome }): MoodEntry[] =>
    hasPattern ? listStreakEntries(moodEntries, { today, schedule, deviceHome }) : [],
);

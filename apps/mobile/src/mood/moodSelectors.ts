import { findDailyRecord, type IsoDate, type Mood, type MoodEntry } from "@two-skies/core";
import { selectToday } from "@/clock/clockSlice";
import type { RootState } from "@/store/types";

const selectMoodEntries = (state: RootState): MoodEntry[] => state.calendar.moodEntries;

export const selectMoodForDate = (state: RootState, date: IsoDate): Mood | undefined =>
  findDailyRecord(selectMoodEntries(state), date)?.mood;

export const selectTodayMood = (state: RootState): Mood | undefined => selectMoodForDate(state, selectToday(state));

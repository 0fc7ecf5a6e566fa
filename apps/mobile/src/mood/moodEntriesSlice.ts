import { createAction, type UnknownAction } from "@reduxjs/toolkit";
import { EMPTY_CALENDAR_DATA, toTimestamp, upsertDailyRecord, type Mood, type MoodEntry } from "@two-skies/core";
import { refreshClock, selectToday } from "@/clock/clockSlice";
import type { AppThunk } from "@/store/types";

const moodLogged = createAction<MoodEntry>("moodEntries/moodLogged");

/** A plain reducer, because Immer would visit every entry on each tap. */
export function moodEntriesReducer(entries = EMPTY_CALENDAR_DATA.moodEntries, action: UnknownAction): MoodEntry[] {
  return moodLogged.match(action) ? upsertDailyRecord(entries, action.payload) : entries;
}

/** Saves or replaces the mood of the date at the moment of the call, and returns the entry. */
export function logMood(mood: Mood): AppThunk<MoodEntry> {
  return (dispatch, getState, { clock }) => {
    dispatch(refreshClock());
    const entry = { date: selectToday(getState()), mood, loggedAt: toTimestamp(clock.getEpochMs()) };
    dispatch(moodLogged(entry));
    return entry;
  };
}

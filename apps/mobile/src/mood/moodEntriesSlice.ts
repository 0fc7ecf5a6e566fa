import { createReducer } from "@reduxjs/toolkit";
import { EMPTY_CALENDAR_DATA } from "@two-skies/core";

export const moodEntriesReducer = createReducer(EMPTY_CALENDAR_DATA.moodEntries, () => {});

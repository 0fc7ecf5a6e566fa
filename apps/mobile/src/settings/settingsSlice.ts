import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { EMPTY_CALENDAR_DATA, type Settings } from "@two-skies/core";
import type { RootState } from "@/store/types";

const settingsSlice = createSlice({
  name: "settings",
  initialState: EMPTY_CALENDAR_DATA.settings,
  reducers: {
    settingsChanged: (settings, action: PayloadAction<Partial<Settings>>) => ({ ...settings, ...action.payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;

export const selectSettings = (state: RootState): Settings => state.calendar.settings;

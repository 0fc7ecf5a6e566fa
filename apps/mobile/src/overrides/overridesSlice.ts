import { createSlice } from "@reduxjs/toolkit";
import type { Override } from "@two-skies/core";
import { removeRecord, upsertRecord } from "@/store/recordReducers";
import type { RootState } from "@/store/types";

const overridesSlice = createSlice({
  name: "overrides",
  initialState: [] as Override[],
  reducers: { overrideSaved: upsertRecord<Override>, overrideDeleted: removeRecord<Override> },
});

export const { overrideSaved, overrideDeleted } = overridesSlice.actions;
export const overridesReducer = overridesSlice.reducer;

export const selectOverrides = (state: RootState): Override[] => state.calendar.overrides;

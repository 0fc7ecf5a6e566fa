import { createSlice } from "@reduxjs/toolkit";
import type { Pattern } from "@two-skies/core";
import { setupSaved } from "@/setup/setupSlice";
import { removeRecord, upsertRecord } from "@/store/recordReducers";
import type { RootState } from "@/store/types";

const patternsSlice = createSlice({
  name: "patterns",
  initialState: [] as Pattern[],
  reducers: { patternSaved: upsertRecord<Pattern>, patternDeleted: removeRecord<Pattern> },
  extraReducers: (builder) => {
    builder.addCase(setupSaved, (_patterns, action) => [action.payload.pattern]);
  },
});

export const { patternSaved, patternDeleted } = patternsSlice.actions;
export const patternsReducer = patternsSlice.reducer;

export const selectPatterns = (state: RootState): Pattern[] => state.calendar.patterns;

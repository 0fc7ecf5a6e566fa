import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Pattern } from "@two-skies/core";
import { setupSaved } from "@/setup/setupSlice";
import type { RootState } from "@/store/types";

const patternsSlice = createSlice({
  name: "patterns",
  initialState: [] as Pattern[],
  reducers: {
    /** Carries the whole list, because one save can add a pattern and remove others. */
    patternsChanged: (_patterns, action: PayloadAction<Pattern[]>) => action.payload,
  },
  extraReducers: (builder) => {
    builder.addCase(setupSaved, (_patterns, action) => [action.payload.pattern]);
  },
});

export const { patternsChanged } = patternsSlice.actions;
export const patternsReducer = patternsSlice.reducer;

export const selectPatterns = (state: RootState): Pattern[] => state.calendar.patterns;

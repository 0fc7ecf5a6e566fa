import { createSelector } from "@reduxjs/toolkit";
import type { Schedule } from "@two-skies/core";
import { selectHolidayRules } from "@/holidays/holidayRulesSlice";
import { selectOverrides } from "@/overrides/overridesSlice";
import { selectPatterns } from "@/patterns/patternsSlice";
import type { RootState } from "@/store/types";

/** The schedule functions throw without a pattern. Routes are guarded by this, and listeners must check it. */
export const selectHasPattern = (state: RootState): boolean => selectPatterns(state).length > 0;

export const selectSchedule = createSelector(
  [selectPatterns, selectOverrides, selectHolidayRules],
  (patterns, overrides, holidayRules): Schedule => ({ patterns, overrides, holidayRules }),
);

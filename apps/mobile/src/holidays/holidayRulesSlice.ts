import { createSlice } from "@reduxjs/toolkit";
import type { HolidayRule } from "@two-skies/core";
import { removeRecord, upsertRecord } from "@/store/recordReducers";
import type { RootState } from "@/store/types";

const holidayRulesSlice = createSlice({
  name: "holidayRules",
  initialState: [] as HolidayRule[],
  reducers: { holidayRuleSaved: upsertRecord<HolidayRule>, holidayRuleDeleted: removeRecord<HolidayRule> },
});

export const { holidayRuleSaved, holidayRuleDeleted } = holidayRulesSlice.actions;
export const holidayRulesReducer = holidayRulesSlice.reducer;

export const selectHolidayRules = (state: RootState): HolidayRule[] => state.calendar.holidayRules;

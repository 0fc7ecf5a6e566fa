import { createAction } from "@reduxjs/toolkit";
import type { HolidayRule } from "@two-skies/core";
import { createRecordsReducer } from "@/store/recordReducers";
import type { RootState } from "@/store/types";

export const holidayRuleSaved = createAction<HolidayRule>("holidayRules/holidayRuleSaved");
export const holidayRuleDeleted = createAction<string>("holidayRules/holidayRuleDeleted");
export const holidayRulesReducer = createRecordsReducer(holidayRuleSaved, holidayRuleDeleted);

export const selectHolidayRules = (state: RootState): HolidayRule[] => state.calendar.holidayRules;

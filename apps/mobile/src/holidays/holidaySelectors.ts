import { createSelector } from "@reduxjs/toolkit";
import { listUpcomingHolidays } from "@two-skies/core";
import { selectToday } from "@/clock/clockSlice";
import { selectHolidayRules } from "./holidayRulesSlice";

export const selectUpcomingHolidays = createSelector([selectHolidayRules, selectToday], listUpcomingHolidays);

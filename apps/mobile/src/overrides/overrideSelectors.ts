import { createSelector } from "@reduxjs/toolkit";
import { groupOverrides } from "@two-skies/core";
import { selectToday } from "@/clock/clockSlice";
import { selectOverrides } from "./overridesSlice";

export const selectOverrideGroups = createSelector([selectOverrides, selectToday], groupOverrides);

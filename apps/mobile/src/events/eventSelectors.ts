import { createSelector } from "@reduxjs/toolkit";
import { groupEvents } from "@two-skies/core";
import { selectToday } from "@/clock/clockSlice";
import { selectEvents } from "./eventsSlice";

export const selectEventGroups = createSelector([selectEvents, selectToday], groupEvents);

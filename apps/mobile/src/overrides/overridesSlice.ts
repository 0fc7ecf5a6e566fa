import { createAction } from "@reduxjs/toolkit";
import type { Override } from "@two-skies/core";
import { createRecordsReducer } from "@/store/recordReducers";
import type { RootState } from "@/store/types";

export const overrideSaved = createAction<Override>("overrides/overrideSaved");
export const overrideDeleted = createAction<string>("overrides/overrideDeleted");
export const overridesReducer = createRecordsReducer(overrideSaved, overrideDeleted);

export const selectOverrides = (state: RootState): Override[] => state.calendar.overrides;

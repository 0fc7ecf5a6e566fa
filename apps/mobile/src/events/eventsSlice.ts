import { createAction } from "@reduxjs/toolkit";
import type { CalendarEvent } from "@two-skies/core";
import { createRecordsReducer } from "@/store/recordReducers";
import type { RootState } from "@/store/types";

export const eventSaved = createAction<CalendarEvent>("events/eventSaved");
export const eventDeleted = createAction<string>("events/eventDeleted");
export const eventsReducer = createRecordsReducer(eventSaved, eventDeleted);

export const selectEvents = (state: RootState): CalendarEvent[] => state.calendar.events;

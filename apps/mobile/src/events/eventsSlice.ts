import { createSlice } from "@reduxjs/toolkit";
import type { CalendarEvent } from "@two-skies/core";
import { removeRecord, upsertRecord } from "@/store/recordReducers";
import type { RootState } from "@/store/types";

const eventsSlice = createSlice({
  name: "events",
  initialState: [] as CalendarEvent[],
  reducers: { eventSaved: upsertRecord<CalendarEvent>, eventDeleted: removeRecord<CalendarEvent> },
});

export const { eventSaved, eventDeleted } = eventsSlice.actions;
export const eventsReducer = eventsSlice.reducer;

export const selectEvents = (state: RootState): CalendarEvent[] => state.calendar.events;

import { createAction } from "@reduxjs/toolkit";
import type { CalendarData, StoredData } from "@two-skies/core";

/** The read at launch succeeded. A fresh install loads empty data. */
export const storedDataLoaded = createAction<StoredData>("app/storedDataLoaded");
/** Replaces the calendar and keeps the device state, except for `deviceId`. */
export const backupRestored = createAction<CalendarData>("app/backupRestored");
/** Erases the calendar and the device state. */
export const dataReset = createAction("app/dataReset");

export const appForegrounded = createAction("app/foregrounded");
export const appBackgrounded = createAction("app/backgrounded");

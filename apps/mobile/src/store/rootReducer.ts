import { combineReducers, type UnknownAction } from "@reduxjs/toolkit";
import { EMPTY_CALENDAR_DATA, EMPTY_DEVICE_STATE, type CalendarData, type DeviceState } from "@two-skies/core";
import { accountReducer, deviceIdReducer } from "@/account/accountSlice";
import { backupReducer } from "@/account/backup/backupSlice";
import { clockReducer } from "@/clock/clockSlice";
import { eventsReducer } from "@/events/eventsSlice";
import { holidayRulesReducer } from "@/holidays/holidayRulesSlice";
import { deviceLocaleReducer } from "@/locale/deviceLocaleSlice";
import { moodEntriesReducer } from "@/mood/moodEntriesSlice";
import { overridesReducer } from "@/overrides/overridesSlice";
import { packingReducer } from "@/packing/packingSlice";
import { gateAttemptsReducer } from "@/parental-gate/gateAttemptsSlice";
import { parentSessionReducer } from "@/parental-gate/parentSessionSlice";
import { patternsReducer } from "@/patterns/patternsSlice";
import { profileReducer } from "@/profile/profileSlice";
import { permissionRequestedReducer, remindersReducer } from "@/reminders/remindersSlice";
import { settingsReducer } from "@/settings/settingsSlice";
import { setupReducer } from "@/setup/setupSlice";
import { celebrationReducer } from "@/stickers/celebrationSlice";
import { stickersReducer } from "@/stickers/stickersSlice";
import { storageReducer } from "@/storage/storageSlice";
import { backupRestored, dataReset, storedDataLoaded } from "./appEvents";
import { isForegroundReducer } from "./lifecycleSlice";

const calendarSlicesReducer = combineReducers({
  profile: profileReducer,
  patterns: patternsReducer,
  overrides: overridesReducer,
  holidayRules: holidayRulesReducer,
  events: eventsReducer,
  moodEntries: moodEntriesReducer,
  stickers: stickersReducer,
  packing: packingReducer,
  settings: settingsReducer,
});

const deviceSlicesReducer = combineReducers({
  deviceId: deviceIdReducer,
  gateAttempts: gateAttemptsReducer,
  hasRequestedNotificationPermission: permissionRequestedReducer,
  account: accountReducer,
});

function calendarReducer(state: CalendarData | undefined, action: UnknownAction): CalendarData {
  if (storedDataLoaded.match(action)) return action.payload.calendar;
  if (backupRestored.match(action)) return action.payload;
  if (dataReset.match(action)) return EMPTY_CALENDAR_DATA;
  return calendarSlicesReducer(state, action);
}

function deviceReducer(state: DeviceState | undefined, action: UnknownAction): DeviceState {
  if (storedDataLoaded.match(action)) return action.payload.device;
  if (dataReset.match(action)) return EMPTY_DEVICE_STATE;
  return deviceSlicesReducer(state, action);
}

export const rootReducer = combineReducers({
  /** Stored and backed up. */
  calendar: calendarReducer,
  /** Stored and never backed up. */
  device: deviceReducer,
  /** In memory only. */
  session: combineReducers({
    isForeground: isForegroundReducer,
    clock: clockReducer,
    deviceLocale: deviceLocaleReducer,
    storage: storageReducer,
    setup: setupReducer,
    celebration: celebrationReducer,
    parentSession: parentSessionReducer,
    reminders: remindersReducer,
    backup: backupReducer,
  }),
});

import { createReducer } from "@reduxjs/toolkit";
import { EMPTY_DEVICE_STATE } from "@two-skies/core";

export const permissionRequestedReducer = createReducer(
  EMPTY_DEVICE_STATE.hasRequestedNotificationPermission,
  () => {},
);
export const remindersReducer = createReducer(null, () => {});

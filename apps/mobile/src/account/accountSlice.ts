import { createAction, createReducer } from "@reduxjs/toolkit";
import { EMPTY_DEVICE_STATE } from "@two-skies/core";

export const signedOut = createAction("account/signedOut");

export const accountReducer = createReducer(EMPTY_DEVICE_STATE.account, (builder) => {
  builder.addCase(signedOut, () => null);
});
export const deviceIdReducer = createReducer(EMPTY_DEVICE_STATE.deviceId, () => {});

import { createReducer } from "@reduxjs/toolkit";
import { EMPTY_DEVICE_STATE } from "@two-skies/core";

export const accountReducer = createReducer(EMPTY_DEVICE_STATE.account, () => {});
export const deviceIdReducer = createReducer(EMPTY_DEVICE_STATE.deviceId, () => {});

import { createReducer } from "@reduxjs/toolkit";
import { EMPTY_DEVICE_STATE } from "@two-skies/core";

export const gateAttemptsReducer = createReducer(EMPTY_DEVICE_STATE.gateAttempts, () => {});

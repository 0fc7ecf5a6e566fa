import { createReducer } from "@reduxjs/toolkit";
import { appBackgrounded, appForegrounded } from "./appEvents";
import type { RootState } from "./types";

export const isForegroundReducer = createReducer<boolean>(true, (builder) => {
  builder.addCase(appForegrounded, () => true).addCase(appBackgrounded, () => false);
});

export const selectIsForeground = (state: RootState): boolean => state.session.isForeground;

import { createReducer } from "@reduxjs/toolkit";

export const backupReducer = createReducer(null, () => {});

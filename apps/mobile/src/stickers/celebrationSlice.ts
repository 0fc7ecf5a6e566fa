import { createReducer } from "@reduxjs/toolkit";

export const celebrationReducer = createReducer(null, () => {});

import { createReducer } from "@reduxjs/toolkit";

export const parentSessionReducer = createReducer(null, () => {});

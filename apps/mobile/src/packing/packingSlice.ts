import { createReducer } from "@reduxjs/toolkit";
import { EMPTY_CALENDAR_DATA } from "@two-skies/core";

export const packingReducer = createReducer(EMPTY_CALENDAR_DATA.packing, () => {});

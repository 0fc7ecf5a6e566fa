import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { DeviceLocale } from "@/services/deviceServices";

const initialState: DeviceLocale = { languageTags: [], firstDayOfWeek: 1, uses24HourClock: null };

const deviceLocaleSlice = createSlice({
  name: "deviceLocale",
  initialState,
  reducers: { deviceLocaleRead: (_state, action: PayloadAction<DeviceLocale>) => action.payload },
});

export const { deviceLocaleRead } = deviceLocaleSlice.actions;
export const deviceLocaleReducer = deviceLocaleSlice.reducer;

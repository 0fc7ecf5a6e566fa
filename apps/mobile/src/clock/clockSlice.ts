import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { toLocalDateTime, type IsoDate, type LocalDateTime, type TimeOfDay } from "@two-skies/core";
import type { AppThunk, RootState } from "@/store/types";

type ClockState = LocalDateTime & { timeZone: string };

// `startApp` refreshes the clock before any screen renders.
const initialState: ClockState = { date: "1970-01-01", time: "00:00", timeZone: "UTC" };

const clockSlice = createSlice({
  name: "clock",
  initialState,
  reducers: { clockTicked: (_state, action: PayloadAction<ClockState>) => action.payload },
});

export const clockReducer = clockSlice.reducer;

export function refreshClock(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const timeZone = clock.getTimeZone();
    dispatch(clockSlice.actions.clockTicked({ ...toLocalDateTime(clock.getEpochMs(), timeZone), timeZone }));
  };
}

export const selectToday = (state: RootState): IsoDate => state.session.clock.date;
export const selectTimeOfDay = (state: RootState): TimeOfDay => state.session.clock.time;
export const selectTimeZone = (state: RootState): string => state.session.clock.timeZone;

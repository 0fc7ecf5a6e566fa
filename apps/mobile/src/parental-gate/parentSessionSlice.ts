import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { getRemainingSessionMs } from "@two-skies/core";
import { dataReset } from "@/store/appEvents";
import type { AppThunk, RootState } from "@/store/types";

/** `lastActivityMs` is null while the parent routes are locked. */
type ParentSession = { lastActivityMs: number | null };

const initialState: ParentSession = { lastActivityMs: null };

const parentSessionSlice = createSlice({
  name: "parentSession",
  initialState,
  reducers: {
    parentSessionRenewed: (_state, action: PayloadAction<number>) => ({ lastActivityMs: action.payload }),
    parentSessionEnded: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(dataReset, () => initialState),
});

export const { parentSessionRenewed, parentSessionEnded } = parentSessionSlice.actions;
export const parentSessionReducer = parentSessionSlice.reducer;

export const selectIsUnlocked = (state: RootState): boolean => state.session.parentSession.lastActivityMs !== null;

export function selectRemainingSessionMs(state: RootState, nowMs: number): number {
  const { lastActivityMs } = state.session.parentSession;
  return lastActivityMs === null ? 0 : getRemainingSessionMs(lastActivityMs, nowMs);
}

/** Renews a running session. It never starts one or revives one that has expired. */
export function reportParentActivity(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const nowMs = clock.getEpochMs();
    dispatch(selectRemainingSessionMs(getState(), nowMs) > 0 ? parentSessionRenewed(nowMs) : parentSessionEnded());
  };
}

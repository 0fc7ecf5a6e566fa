import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import type { Pattern, Profile } from "@two-skies/core";
import { backupRestored, dataReset } from "@/store/appEvents";
import type { RootState } from "@/store/types";

const initialState = { isReminderStepPending: false, isCalendarRestored: false };

const setupSlice = createSlice({
  name: "setup",
  initialState,
  reducers: {
    /** Stores the names and the pattern before the last step, so that closing the app there loses nothing. */
    setupSaved(state, _action: PayloadAction<{ profile: Profile; pattern: Pattern }>) {
      state.isReminderStepPending = true;
    },
    restoredWithoutPermission: () => ({ isReminderStepPending: true, isCalendarRestored: true }),
    setupFinished(state) {
      state.isReminderStepPending = false;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(backupRestored, dataReset), () => initialState);
  },
});

export const { setupSaved, restoredWithoutPermission, setupFinished } = setupSlice.actions;
export const setupReducer = setupSlice.reducer;

export const selectIsReminderStepPending = (state: RootState): boolean => state.session.setup.isReminderStepPending;
export const selectIsCalendarRestored = (state: RootState): boolean => state.session.setup.isCalendarRestored;

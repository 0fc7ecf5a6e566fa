import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import type { Pattern, Profile } from "@two-skies/core";
import { backupRestored, dataReset } from "@/store/appEvents";
import type { RootState } from "@/store/types";

const setupSlice = createSlice({
  name: "setup",
  initialState: { isReminderStepPending: false },
  reducers: {
    /** Stores the names and the pattern before the last step, so that closing the app there loses nothing. */
    setupSaved(state, _action: PayloadAction<{ profile: Profile; pattern: Pattern }>) {
      state.isReminderStepPending = true;
    },
    setupFinished(state) {
      state.isReminderStepPending = false;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(backupRestored, dataReset), () => ({ isReminderStepPending: false }));
  },
});

export const { setupSaved, setupFinished } = setupSlice.actions;
export const setupReducer = setupSlice.reducer;

export const selectIsReminderStepPending = (state: RootState): boolean => state.session.setup.isReminderStepPending;

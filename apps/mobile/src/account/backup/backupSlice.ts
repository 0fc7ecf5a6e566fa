import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import type { BackendErrorReason } from "@two-skies/backend-client";
import { dataReset, storedDataLoaded } from "@/store/appEvents";
import type { RootState } from "@/store/types";
import {
  backupFetched,
  requestFailed,
  signedIn,
  signedOut,
  uploadApproved,
  uploadConflicted,
  uploadStarted,
  uploadSucceeded,
} from "../accountEvents";
import type { FetchedBackup } from "./fetchedBackup";

type BackupState = {
  /** Increases whenever the account is replaced. A response to a request of an earlier generation is ignored. */
  generation: number;
  isAccountScreenOpen: boolean;
  /** "requested" is a manual backup, which runs even without pending changes. */
  uploadStep: "idle" | "requested" | "running";
  /** True from the tap on Restore until the restore ends or is cancelled. No upload starts meanwhile. */
  isRestoring: boolean;
  /** Null until fetched, and again once it may be out of date. */
  fetchedBackup: FetchedBackup | null;
  /** Why the last fetch or upload failed. */
  error: BackendErrorReason | null;
};

const IDLE_STATE = { uploadStep: "idle", isRestoring: false, fetchedBackup: null, error: null } as const;

const initialState: BackupState = { generation: 0, isAccountScreenOpen: false, ...IDLE_STATE };

const backupSlice = createSlice({
  name: "backup",
  initialState,
  reducers: {
    accountScreenOpened(state) {
      state.isAccountScreenOpen = true;
      state.fetchedBackup = null;
      if (state.error === "offline") state.error = null;
    },
    accountScreenClosed: (state) => ({ ...state, isAccountScreenOpen: false, isRestoring: false, fetchedBackup: null }),
    uploadRequested: (state) => ({ ...state, uploadStep: "requested", error: null }),
    fetchRetryRequested: (state) => ({ ...state, error: null }),
    restoreStarted: (state) => ({ ...state, ...IDLE_STATE, isRestoring: true }),
    restoreCancelled: (state) => ({ ...state, isRestoring: false, error: null }),
  },
  extraReducers: (builder) => {
    builder
      .addCase(backupFetched, (state, action) => ({ ...state, fetchedBackup: action.payload, error: null }))
      .addCase(uploadApproved, (state) => ({ ...state, ...IDLE_STATE, uploadStep: "requested" }))
      .addCase(uploadStarted, (state) => ({ ...state, uploadStep: "running", fetchedBackup: null, error: null }))
      .addCase(requestFailed, (state, { payload: reason }) => {
        state.uploadStep = "idle";
        state.error = reason;
        if (reason === "signInRequired") state.isRestoring = false;
      })
      .addMatcher(isAnyOf(uploadSucceeded, uploadConflicted), (state) => ({ ...state, uploadStep: "idle" }))
      .addMatcher(isAnyOf(signedIn, signedOut, dataReset, storedDataLoaded), (state) => ({
        ...state,
        ...IDLE_STATE,
        generation: state.generation + 1,
      }));
  },
});

export const {
  accountScreenOpened,
  accountScreenClosed,
  uploadRequested,
  fetchRetryRequested,
  restoreStarted,
  restoreCancelled,
} = backupSlice.actions;
export const backupReducer = backupSlice.reducer;

export const selectBackupState = (state: RootState): BackupState => state.session.backup;
export const selectAccountGeneration = (state: RootState): number => state.session.backup.generation;

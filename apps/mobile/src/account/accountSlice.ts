import { createReducer, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { SignedInUser } from "@two-skies/backend-client";
import { EMPTY_DEVICE_STATE, type Account, type UploadState } from "@two-skies/core";
import { backupRestored } from "@/store/appEvents";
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
} from "./accountEvents";
import type { FetchedBackup } from "./backup/fetchedBackup";

const accountSlice = createSlice({
  name: "account",
  initialState: EMPTY_DEVICE_STATE.account,
  reducers: {
    /** The backup may no longer equal this device's calendar. */
    backupInvalidated(account) {
      if (account) account.hasPendingChanges = true;
    },
    crashReportingToggled(account, action: PayloadAction<boolean>) {
      if (account) account.isCrashReportingOn = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedIn, (account, { payload: user }) => getAccountAfterSignIn(account, user))
      .addCase(signedOut, () => null)
      .addCase(requestFailed, (account, { payload: reason }) => {
        if (account && reason === "signInRequired") account.isSessionExpired = true;
      })
      .addCase(backupFetched, (account, { payload: fetchedBackup }) => {
        if (!account) return;
        account.uploadState = getUploadStateAfterFetch(account, fetchedBackup);
        const isOwnBackup = fetchedBackup.status === "readable" && fetchedBackup.isFromThisDevice;
        if (!isOwnBackup) account.hasPendingChanges = true;
      })
      .addCase(uploadApproved, (account, { payload }) => {
        if (!account) return;
        account.uploadState = "approved";
        account.hasPendingChanges = true;
        account.expectedUpdatedAt = payload.expectedUpdatedAt;
      })
      .addCase(uploadStarted, (account, { payload }) => {
        // Recorded before the response, because an upload that times out can still reach the server.
        if (account) account.lastSentUpdatedAt = payload.updatedAt;
      })
      .addCase(uploadSucceeded, (account, { payload }) => {
        if (!account) return;
        account.hasPendingChanges = payload.hasNewerChanges;
        account.lastBackupAt = payload.finishedAt;
        account.expectedUpdatedAt = account.lastSentUpdatedAt;
      })
      .addCase(uploadConflicted, (account) => {
        if (account) account.uploadState = "conflict";
      });
  },
});

function getAccountAfterSignIn(previous: Account | null, { userId, email }: SignedInUser): Account {
  if (previous?.accountUserId === userId) {
    const uploadState = previous.uploadState === "approved" ? "resuming" : previous.uploadState;
    return { ...previous, email, isSessionExpired: false, uploadState };
  }
  return {
    accountUserId: userId,
    email,
    isSessionExpired: false,
    uploadState: "unapproved",
    hasPendingChanges: true,
    lastBackupAt: null,
    lastSentUpdatedAt: null,
    expectedUpdatedAt: null,
    isCrashReportingOn: previous?.isCrashReportingOn ?? true,
  };
}

function getUploadStateAfterFetch({ uploadState }: Account, fetchedBackup: FetchedBackup): UploadState {
  if (uploadState === "approved") return "approved";
  if (fetchedBackup.status === "missing") return "unapproved";
  return uploadState === "resuming" && fetchedBackup.isFromThisDevice ? "approved" : "conflict";
}

export const { backupInvalidated, crashReportingToggled } = accountSlice.actions;
export const accountReducer = accountSlice.reducer;

export const deviceIdReducer = createReducer(EMPTY_DEVICE_STATE.deviceId, (builder) => {
  builder
    .addCase(uploadStarted, (_deviceId, action) => action.payload.deviceId)
    // If the restored calendar is never stored, the previous id must not let the previous calendar replace the backup.
    .addCase(backupRestored, () => null);
});

export const selectAccount = (state: RootState): Account | null => state.device.account;
export const selectDeviceId = (state: RootState): string | null => state.device.deviceId;

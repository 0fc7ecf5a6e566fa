import { createAction } from "@reduxjs/toolkit";
import type { BackendErrorReason, SignedInUser } from "@two-skies/backend-client";
import type { Timestamp } from "@two-skies/core";
import type { FetchedBackup } from "./backup/fetchedBackup";

export const signedIn = createAction<SignedInUser>("account/signedIn");
export const signedOut = createAction("account/signedOut");

export const backupFetched = createAction<FetchedBackup>("account/backupFetched");
export const requestFailed = createAction<BackendErrorReason>("account/requestFailed");

/** `expectedUpdatedAt` is that of the backup to replace, or null if the account has none. */
export const uploadApproved = createAction<{ expectedUpdatedAt: Timestamp | null }>("account/uploadApproved");
export const uploadStarted = createAction<{ deviceId: string; updatedAt: Timestamp }>("account/uploadStarted");
export const uploadSucceeded = createAction<{ finishedAt: Timestamp; hasNewerChanges: boolean }>(
  "account/uploadSucceeded",
);
export const uploadConflicted = createAction("account/uploadConflicted");

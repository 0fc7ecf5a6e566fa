import { createAction } from "@reduxjs/toolkit";
import type { BackendErrorReason, SignedInUser } from "@two-skies/backend-client";
import type { Timestamp } from "@two-skies/core";
import type { CloudCopy } from "./cloudCopy";

export const signedIn = createAction<SignedInUser>("account/signedIn");
export const signedOut = createAction("account/signedOut");

export const cloudCopyFetched = createAction<CloudCopy>("account/cloudCopyFetched");
export const requestFailed = createAction<BackendErrorReason>("account/requestFailed");

/** `expectedUpdatedAt` is that of the backup to replace, or null if the account has none. */
export const uploadApproved = createAction<{ expectedUpdatedAt: Timestamp | null }>("account/uploadApproved");
export const uploadStarted = createAction<{ deviceId: string; updatedAt: Timestamp }>("account/uploadStarted");
export const uploadSucceeded = createAction<{ finishedAt: Timestamp; hasNewerChanges: boolean }>(
  "account/uploadSucceeded",
);
export const uploadConflicted = createAction("account/uploadConflicted");

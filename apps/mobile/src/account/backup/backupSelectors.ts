import { selectHasPattern } from "@/schedule/scheduleSelectors";
import type { RootState } from "@/store/types";
import { selectAccount } from "../accountSlice";
import { selectBackupState } from "./backupSlice";

export type ApprovedBackupStatus = "uploading" | "failed" | "pending" | "upToDate";
export type BackupStatus = "signedOut" | "signInRequired" | "unapproved" | "conflict" | ApprovedBackupStatus;

export function selectBackupStatus(state: RootState): BackupStatus {
  const account = selectAccount(state);
  const { uploadStep, error } = selectBackupState(state);
  if (!account) return "signedOut";
  if (account.isSessionExpired) return "signInRequired";
  if (account.uploadState === "conflict") return "conflict";
  if (account.uploadState !== "approved") return "unapproved";
  if (uploadStep !== "idle") return "uploading";
  if (!account.hasPendingChanges) return "upToDate";
  return error === null || error === "offline" ? "pending" : "failed";
}

/** The request that the backup protocol allows and needs in this state. */
export function selectNextRequest(state: RootState): "fetch" | "upload" | null {
  const account = selectAccount(state);
  const { uploadStep, isRestoring, isAccountScreenOpen, fetchedBackup } = selectBackupState(state);
  if (!account || account.isSessionExpired) return null;

  if (account.uploadState === "approved" && !isRestoring) {
    const needsUpload = account.hasPendingChanges || uploadStep === "requested";
    return needsUpload && selectHasPattern(state) ? "upload" : null;
  }
  // A conflict can last for weeks, so its backup is downloaded only when a parent looks at it.
  const needsBackup = account.uploadState !== "conflict" || isAccountScreenOpen || isRestoring;
  return needsBackup && fetchedBackup === null ? "fetch" : null;
}

import { selectAccount } from "@/account/accountSlice";
import { selectStorageStatus } from "@/storage/storageSlice";
import type { RootState } from "@/store/types";

/** How much of this device's calendar the backup holds, as far as the device knows. */
export function selectBackupCoverage(state: RootState): "complete" | "partial" | "none" | "unknown" {
  if (selectStorageStatus(state) === "unreadable") return "unknown";
  const account = selectAccount(state);
  if (!account?.lastBackupAt) return "none";
  // An expired session can mean that the account was deleted, and a conflict that another device replaced the backup.
  if (account.isSessionExpired || account.uploadState !== "approved") return "unknown";
  return account.hasPendingChanges ? "partial" : "complete";
}

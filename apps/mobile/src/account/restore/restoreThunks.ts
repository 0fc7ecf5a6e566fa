import { refreshClock } from "@/clock/clockSlice";
import { backupRestored } from "@/store/appEvents";
import type { AppThunk } from "@/store/types";
import { uploadApproved } from "../accountEvents";
import { selectAccount } from "../accountSlice";
import { selectBackupState } from "../backup/backupSlice";
import { signOut } from "../signOut";

/** Replaces the calendar with the fetched backup, then uploads it, which makes this device the backup's owner. */
export function restoreFetchedBackup(): AppThunk {
  return (dispatch, getState) => {
    const { fetchedBackup } = selectBackupState(getState());
    if (fetchedBackup?.status !== "readable") return;

    dispatch(refreshClock());
    dispatch(backupRestored(fetchedBackup.calendar));
    dispatch(uploadApproved({ expectedUpdatedAt: fetchedBackup.updatedAt }));
  };
}

/** A sign-in from Welcome or the recovery screen serves only the restore, which also approves uploads. */
export function signOutUnlessRestored(): AppThunk {
  return (dispatch, getState) => {
    if (selectAccount(getState())?.uploadState !== "approved") void dispatch(signOut());
  };
}

import { refreshClock } from "@/clock/clockSlice";
import { selectHasPattern } from "@/schedule/scheduleSelectors";
import { backupRestored } from "@/store/appEvents";
import type { AppThunk } from "@/store/types";
import { uploadApproved } from "./accountEvents";
import { selectBackupState } from "./backupSlice";
import { signOut } from "./signOut";

/** Replaces the calendar with the fetched backup, then uploads it, which makes this device the backup's owner. */
export function restoreCloudCopy(): AppThunk {
  return (dispatch, getState) => {
    const { cloudCopy } = selectBackupState(getState());
    if (cloudCopy?.status !== "readable") return;

    dispatch(refreshClock());
    dispatch(backupRestored(cloudCopy.calendar));
    dispatch(uploadApproved({ expectedUpdatedAt: cloudCopy.updatedAt }));
  };
}

/** A sign-in on a device without a calendar serves only the restore. */
export function signOutUnlessRestored(): AppThunk {
  return (dispatch, getState) => {
    if (!selectHasPattern(getState())) void dispatch(signOut());
  };
}

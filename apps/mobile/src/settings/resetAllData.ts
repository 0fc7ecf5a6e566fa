import { signOut } from "@/account/signOut";
import { cancelAllReminders } from "@/reminders/reminderThunks";
import { selectStorageStatus } from "@/storage/storageSlice";
import { dataReset } from "@/store/appEvents";
import type { AppThunk } from "@/store/types";

/**
 * Signs out first, so that no upload can replace the backup. A failed step does not stop the reset: `dataReset`
 * erases the account too, and the reminder listener then cancels whatever is still pending.
 */
export function resetAllData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { backend }) => {
    await Promise.allSettled([dispatch(signOut())]);
    // Unreadable data looks signed out, so `signOut` skips the session that Firebase may still store.
    if (selectStorageStatus(getState()) === "unreadable") await Promise.allSettled([backend?.signOut()]);
    await Promise.allSettled([dispatch(cancelAllReminders())]);
    dispatch(dataReset());
  };
}

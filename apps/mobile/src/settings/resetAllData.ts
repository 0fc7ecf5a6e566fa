import { signOut } from "@/account/signOut";
import { cancelAllReminders } from "@/reminders/reminderThunks";
import { dataReset } from "@/store/appEvents";
import type { AppThunk } from "@/store/types";

/**
 * Signs out first, so that no upload can replace the cloud backup. A failed step does not stop the reset: `dataReset`
 * erases the account too, and the reminder listener then cancels whatever is still pending.
 */
export function resetAllData(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.allSettled([dispatch(signOut())]);
    await Promise.allSettled([dispatch(cancelAllReminders())]);
    dispatch(dataReset());
  };
}

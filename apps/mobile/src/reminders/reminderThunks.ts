import type { AppThunk } from "@/store/types";
import { reconcileNotifier } from "./reconcileNotifier";
import { notifierFailed, permissionRequested } from "./remindersSlice";

/** Shows the system prompt, so only setup and screens behind the gate may dispatch it. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier }) => {
    try {
      await notifier.requestPermission();
      dispatch(permissionRequested());
    } catch {
      dispatch(notifierFailed());
    }
  };
}

export function cancelAllReminders(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { notifier }) => {
    await reconcileNotifier(notifier, []);
  };
}

import { createAction, isAnyOf } from "@reduxjs/toolkit";
import { toLocalDateTime } from "@two-skies/core";
import { selectTimeZone } from "@/clock/clockSlice";
import { selectStorageStatus } from "@/storage/storageSlice";
import { appForegrounded, dataReset, storedDataLoaded } from "@/store/appEvents";
import { createSerialRunner } from "@/store/createSerialRunner";
import type { AppStartListening, AppThunk } from "@/store/types";
import { permissionRequested, notifierFailed, remindersReconciled } from "./remindersSlice";
import { isAwaitingDelivery, planNotifications, selectNotificationSources } from "./plannedNotifications";
import { reconcileNotifier } from "./reconcileNotifier";

export const reconcileRequested = createAction("reminders/reconcileRequested");

const isReconcileTrigger = isAnyOf(
  storedDataLoaded,
  dataReset,
  appForegrounded,
  permissionRequested,
  reconcileRequested,
);

export function registerReminderListeners(startListening: AppStartListening): void {
  const runSerially = createSerialRunner();

  startListening({
    // While the stored data is unreadable the calendar in memory is empty, and the pending reminders are still right.
    predicate: (action, state, previousState) =>
      selectStorageStatus(state) === "ready" &&
      (isReconcileTrigger(action) || selectNotificationSources(state) !== selectNotificationSources(previousState)),
    effect: (_action, { dispatch }) => runSerially(() => dispatch(reconcileReminders())),
  });
}

function reconcileReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifier, clock }) => {
    try {
      const permissionStatus = await notifier.permissionStatus();
      const isGranted = permissionStatus === "granted";
      const sources = selectNotificationSources(getState());
      const epochMs = clock.getEpochMs();
      const planned = isGranted ? planNotifications(sources, epochMs) : [];
      // A force stop on Android drops the alarms and leaves them listed, so the first run of a launch sets each again.
      const isFirstRun = getState().session.reminders.permissionStatus === null;
      const hasSucceeded = await reconcileNotifier(notifier, planned, {
        replacesUnchanged: isFirstRun,
        shouldKeep: (notification) => isGranted && isAwaitingDelivery(notification, sources, epochMs),
      });

      const pendingReminders = (await notifier.listScheduled())
        .filter(({ at }) => at.getTime() > epochMs)
        .sort((first, second) => first.at.getTime() - second.at.getTime())
        .map(({ id, at, title, body }) => ({
          id,
          title,
          body,
          dueAt: toLocalDateTime(at.getTime(), selectTimeZone(getState())),
        }));
      dispatch(remindersReconciled({ permissionStatus, pendingReminders, hasFailed: !hasSucceeded }));
    } catch {
      dispatch(notifierFailed());
    }
  };
}

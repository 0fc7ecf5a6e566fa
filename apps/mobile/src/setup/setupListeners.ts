import { selectUsesReminders } from "@/reminders/plannedNotifications";
import { selectPermissionStatus } from "@/reminders/remindersSlice";
import { selectHasPattern } from "@/schedule/scheduleSelectors";
import { backupRestored } from "@/store/appEvents";
import type { AppStartListening } from "@/store/types";
import { restoredWithoutPermission, selectIsReminderStepPending } from "./setupSlice";

/** A backup holds the reminder settings but not the permission, so a restore during setup ends with the reminder step. */
export function registerSetupListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      backupRestored.match(action) &&
      (!selectHasPattern(previousState) || selectIsReminderStepPending(previousState)) &&
      selectPermissionStatus(state) === "undetermined" &&
      selectUsesReminders(state),
    // Synchronous, so that Today never renders in between.
    effect: (_action, { dispatch }) => void dispatch(restoredWithoutPermission()),
  });
}

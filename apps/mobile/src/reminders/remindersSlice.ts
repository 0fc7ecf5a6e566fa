import { createAction, createReducer, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { LocalDateTime } from "@two-skies/core";
import type { PermissionStatus } from "@/services/Notifier";
import type { RootState } from "@/store/types";

export type PendingReminder = { id: string; dueAt: LocalDateTime; title: string; body: string };

type RemindersState = {
  /** Null until the notifier has been read. */
  permissionStatus: PermissionStatus | null;
  /** What the notifier last reported, in time order. */
  pendingReminders: PendingReminder[];
  hasFailed: boolean;
};

const initialState: RemindersState = { permissionStatus: null, pendingReminders: [], hasFailed: false };

const remindersSlice = createSlice({
  name: "reminders",
  initialState,
  reducers: {
    remindersReconciled: (_state, action: PayloadAction<RemindersState>) => action.payload,
    notifierFailed(state) {
      state.hasFailed = true;
    },
  },
});

export const { remindersReconciled, notifierFailed } = remindersSlice.actions;
export const remindersReducer = remindersSlice.reducer;

export const permissionRequested = createAction("reminders/permissionRequested");

export const permissionRequestedReducer = createReducer<boolean>(false, (builder) => {
  builder.addCase(permissionRequested, () => true);
});

export function selectPermissionStatus(state: RootState): Exclude<PermissionStatus, "deniedOrUndetermined"> | null {
  const { permissionStatus } = state.session.reminders;
  if (permissionStatus !== "deniedOrUndetermined") return permissionStatus;
  return state.device.hasRequestedNotificationPermission ? "denied" : "undetermined";
}

export const selectPendingReminders = (state: RootState): PendingReminder[] => state.session.reminders.pendingReminders;
export const selectHasNotifierFailed = (state: RootState): boolean => state.session.reminders.hasFailed;

import { createAction, isAnyOf, type UnknownAction } from "@reduxjs/toolkit";
import { selectHasPattern } from "@/schedule/scheduleSelectors";
import { selectIsWritePending } from "@/storage/storageSlice";
import { appBackgrounded, appForegrounded, storedDataLoaded } from "@/store/appEvents";
import { createSerialRunner } from "@/store/createSerialRunner";
import type { AppStartListening, RootState } from "@/store/types";
import { backupFetched, uploadApproved } from "./accountEvents";
import { backupInvalidated, selectAccount } from "./accountSlice";
import { selectNextRequest } from "./backup/backupSelectors";
import { selectBackupState, uploadRequested } from "./backup/backupSlice";
import { sendNextRequest } from "./backup/sendNextRequest";
import { signOut } from "./signOut";

const UPLOAD_DEBOUNCE_MS = 60_000;

const debounceElapsed = createAction("backup/debounceElapsed");

// Timers stop in the background and a child's visit is shorter than the debounce, so lifecycle events also send.
const isRequestTrigger = isAnyOf(
  debounceElapsed,
  uploadRequested,
  uploadApproved,
  storedDataLoaded,
  appForegrounded,
  appBackgrounded,
);

export function registerAccountListeners(startListening: AppStartListening): void {
  const runSerially = createSerialRunner();

  // The app was closed during a restore from Welcome, where no gate protects the account.
  startListening({
    actionCreator: storedDataLoaded,
    effect: (_action, { dispatch, getState }) => {
      if (selectAccount(getState()) && !selectHasPattern(getState())) void dispatch(signOut());
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      state.calendar !== previousState.calendar && selectAccount(state) !== null && !storedDataLoaded.match(action),
    // Synchronous, so that one write stores both the change and the flag.
    effect: (_action, { dispatch }) => void dispatch(backupInvalidated()),
  });

  startListening({
    predicate: shouldRestartDebounce,
    effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      await delay(UPLOAD_DEBOUNCE_MS);
      dispatch(debounceElapsed());
    },
  });

  startListening({
    predicate: shouldSendRequest,
    effect: (_action, { condition, dispatch, getState }) =>
      runSerially(async () => {
        // An upload's deviceId depends on whether its calendar could be stored.
        if (selectIsWritePending(getState())) await condition((_nextAction, state) => !selectIsWritePending(state));
        await dispatch(sendNextRequest());
      }),
  });
}

/** A cancelled restore also waits, so that a sheet closed by accident does not replace the backup at once. */
function shouldRestartDebounce(action: UnknownAction, state: RootState, previousState: RootState): boolean {
  const hasRestoreEnded = selectBackupState(previousState).isRestoring && !selectBackupState(state).isRestoring;
  return backupInvalidated.match(action) || hasRestoreEnded;
}

function shouldSendRequest(action: UnknownAction, state: RootState, previousState: RootState): boolean {
  const hasResumed = backupFetched.match(action) && selectAccount(previousState)?.uploadState === "resuming";
  return isRequestTrigger(action) || hasResumed || (selectIsFetchDue(state) && !selectIsFetchDue(previousState));
}

/** A failed fetch becomes due again when its error is cleared. */
function selectIsFetchDue(state: RootState): boolean {
  return selectNextRequest(state) === "fetch" && selectBackupState(state).error === null;
}

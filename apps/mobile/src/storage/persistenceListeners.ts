import { createAction, isAnyOf, type UnknownAction } from "@reduxjs/toolkit";
import { countUtf8Bytes, LIMITS, serializeStoredData } from "@two-skies/core";
import { appBackgrounded, appForegrounded, dataReset, storedDataLoaded } from "@/store/appEvents";
import { createSerialRunner } from "@/store/createSerialRunner";
import { selectIsForeground } from "@/store/lifecycleSlice";
import type { AppStartListening, AppThunk, RootState } from "@/store/types";
import { STORAGE_KEY } from "./storageKey";
import {
  selectStorageStatus,
  selectWriteError,
  writeFailed,
  writeRequested,
  writeSettled,
  writeSucceeded,
} from "./storageSlice";

const RETRY_DELAY_MS = 5000;

const retryDelayElapsed = createAction("storage/retryDelayElapsed");
const isRetryTrigger = isAnyOf(retryDelayElapsed, appForegrounded, appBackgrounded);

export function registerPersistenceListeners(startListening: AppStartListening): void {
  const runSerially = createSerialRunner();

  startListening({
    predicate: needsWrite,
    effect: async (_action, { cancelActiveListeners, condition, dispatch, getState }) => {
      // One tap can change the state several times, and the last write stores all of it.
      cancelActiveListeners();
      dispatch(writeRequested());
      try {
        // Serializing years of records can drop a frame, so a zero timeout lets the screen update first. Timeouts stop
        // in the background, where the write starts at once.
        if (selectIsForeground(getState())) await condition(appBackgrounded.match, 0);
        await runSerially(() => dispatch(writeStoredData()));
      } finally {
        // `condition` throws in a cancelled listener.
        dispatch(writeSettled());
      }
    },
  });

  startListening({
    actionCreator: writeFailed,
    effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      await delay(RETRY_DELAY_MS);
      dispatch(retryDelayElapsed());
    },
  });
}

function needsWrite(action: UnknownAction, state: RootState, previousState: RootState): boolean {
  if (selectStorageStatus(state) !== "ready" || storedDataLoaded.match(action)) return false;
  if (isRetryTrigger(action) && selectWriteError(state) !== null) return true;
  // A reset from the recovery screen changes nothing in memory and must still replace the unreadable value.
  return dataReset.match(action) || state.calendar !== previousState.calendar || state.device !== previousState.device;
}

function writeStoredData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const json = serializeStoredData(getState());
    if (countUtf8Bytes(json) > LIMITS.storedDataBytes) {
      dispatch(writeFailed("tooLarge"));
      return;
    }
    try {
      await storage.setItem(STORAGE_KEY, json);
      dispatch(writeSucceeded());
    } catch {
      dispatch(writeFailed("unavailable"));
    }
  };
}

import type { BackendClient } from "@two-skies/backend-client";
import { getNextTimestamp, SCHEMA_VERSION, toTimestamp, type Account } from "@two-skies/core";
import { selectWriteError } from "@/storage/storageSlice";
import type { AppThunk } from "@/store/types";
import { backupFetched, requestFailed, uploadConflicted, uploadStarted, uploadSucceeded } from "../accountEvents";
import { selectAccount, selectDeviceId } from "../accountSlice";
import { selectNextRequest } from "./backupSelectors";
import { selectAccountGeneration } from "./backupSlice";
import { toFetchedBackup } from "./fetchedBackup";

/** Sends the request that `selectNextRequest` names, if any. Calls must not overlap. */
export function sendNextRequest(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { backend, network }) => {
    if (!backend || !selectNextRequest(getState())) return;
    const isOffline = await network.isOffline();

    // A sign-out or a restore can have started during the network check.
    const request = selectNextRequest(getState());
    const account = selectAccount(getState());
    if (!request || !account) return;

    if (isOffline) dispatch(requestFailed("offline"));
    else if (request === "fetch") await dispatch(fetchBackup(backend, account));
    else await dispatch(uploadCalendar(backend, account));
  };
}

function fetchBackup(backend: BackendClient, { accountUserId }: Account): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const generation = selectAccountGeneration(getState());
    const result = await backend.getBackup(accountUserId);
    if (selectAccountGeneration(getState()) !== generation) return;

    if (result.ok) dispatch(backupFetched(toFetchedBackup(result.data, selectDeviceId(getState()))));
    else dispatch(requestFailed(result.error.reason));
  };
}

function uploadCalendar(backend: BackendClient, account: Account): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, random }) => {
    const { accountUserId, lastSentUpdatedAt, expectedUpdatedAt } = account;
    const generation = selectAccountGeneration(getState());
    const payload = getState().calendar;
    // After a failed write, the next launch loads an older calendar. Taking over the backup with a new deviceId turns
    // that launch's upload into a conflict, where it would otherwise replace the only copy of the newer changes.
    const isUnstored = selectWriteError(getState()) !== null;
    const deviceId = (isUnstored ? null : selectDeviceId(getState())) ?? random.createId();
    const knownTimestamps = [lastSentUpdatedAt, expectedUpdatedAt].filter((timestamp) => timestamp !== null);
    const updatedAt = getNextTimestamp(clock.getEpochMs(), knownTimestamps);

    dispatch(uploadStarted({ deviceId, updatedAt }));
    const upload = { schemaVersion: SCHEMA_VERSION, payload, updatedAt, deviceId, expectedUpdatedAt };
    const result = await backend.putBackup(upload, accountUserId);
    if (selectAccountGeneration(getState()) !== generation) return;

    if (!result.ok) {
      dispatch(requestFailed(result.error.reason));
    } else if (result.data.conflict) {
      dispatch(uploadConflicted());
    } else {
      const hasNewerChanges = getState().calendar !== payload;
      dispatch(uploadSucceeded({ finishedAt: toTimestamp(clock.getEpochMs()), hasNewerChanges }));
    }
  };
}

import type { BackendClient, BackendResult } from "@two-skies/backend-client";
import type { CodePurpose } from "@two-skies/core";
import { selectLanguage } from "@/locale/localeSelectors";
import type { AppThunk } from "@/store/types";
import { requestFailed, signedIn, signedOut } from "./accountEvents";
import { backupInvalidated } from "./accountSlice";
import { selectAccountGeneration } from "./backup/backupSlice";

export type RequestResult = BackendResult<unknown>;
type RequestThunk = AppThunk<Promise<RequestResult>>;

export function requestCode(email: string, purpose: CodePurpose): RequestThunk {
  return createOnlineThunk(
    (backend) => (_dispatch, getState) => backend.requestCode({ email, purpose, language: selectLanguage(getState()) }),
  );
}

export function signIn(email: string, code: string): RequestThunk {
  return createOnlineThunk((backend, isStale) => async (dispatch) => {
    const result = await backend.signIn({ email, code });
    if (!result.ok) return result;

    if (isStale()) await backend.signOut();
    else dispatch(signedIn(result.data));
    return result;
  });
}

export function deleteAccount(code: string): RequestThunk {
  return createOnlineThunk((backend, isStale) => async (dispatch) => {
    const result = await backend.deleteAccount({ code });
    if (isStale()) return result;

    const reason = result.ok ? null : result.error.reason;
    if (reason === null) dispatch(signedOut());
    if (reason === "signInRequired") dispatch(requestFailed(reason));
    // The server may have deleted the backup, which the next upload finds out.
    if (reason === "offline" || reason === "serverError") dispatch(backupInvalidated());
    return result;
  });
}

/** Fails at once without a connection. `isStale` tells whether a sign-in, sign-out or reset has followed the dispatch. */
function createOnlineThunk(
  createThunk: (backend: BackendClient, isStale: () => boolean) => RequestThunk,
): RequestThunk {
  return async (dispatch, getState, { backend, network }) => {
    const generation = selectAccountGeneration(getState());
    if (!backend || (await network.isOffline())) return { ok: false, error: { reason: "offline" } };
    return dispatch(createThunk(backend, () => selectAccountGeneration(getState()) !== generation));
  };
}

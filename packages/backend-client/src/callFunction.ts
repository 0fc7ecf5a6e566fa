import type { CallableName, CallableResponses } from "@two-skies/core";
import type { Auth } from "firebase/auth";
import { httpsCallable } from "firebase/functions";
import { ClientError, hasErrorCode } from "./errors";
import type { FirebaseServices } from "./initializeFirebase";

const PUBLIC_CALLABLE_NAMES: CallableName[] = ["requestCode", "verifyCode"];

const INVALID_SESSION_ERROR_CODES = [
  "auth/invalid-refresh-token",
  "auth/invalid-user-token",
  "auth/user-disabled",
  "auth/user-token-expired",
];

/** Calls a Cloud Function as the current user. After an HTTP 401 it forces one token refresh and retries once. */
export async function callFunction<Name extends CallableName>(
  { auth, functions }: FirebaseServices,
  name: Name,
  input: unknown,
  signal: AbortSignal,
  expectedUserId?: string,
): Promise<CallableResponses[Name]> {
  await auth.authStateReady();
  const userId = expectedUserId ?? auth.currentUser?.uid;

  async function sendRequest({ forceRefresh }: { forceRefresh: boolean }): Promise<CallableResponses[Name]> {
    await refreshIdToken(auth, forceRefresh);
    if (signal.aborted) throw new ClientError("offline");
    // The user can change during the token fetch, and one user's data must not reach another's account.
    const isSameUser = userId !== undefined && auth.currentUser?.uid === userId;
    if (!isSameUser && !PUBLIC_CALLABLE_NAMES.includes(name)) throw new ClientError("signInRequired");

    const response = await httpsCallable<unknown, CallableResponses[Name]>(functions, name)(input);
    return response.data;
  }

  try {
    return await sendRequest({ forceRefresh: false });
  } catch (error) {
    if (!hasErrorCode(error, ["functions/unauthenticated"])) throw error;
    return sendRequest({ forceRefresh: true });
  }
}

/** The Functions SDK ignores a failed token refresh, so without this call being offline would appear as an HTTP 401. */
async function refreshIdToken(auth: Auth, forceRefresh: boolean): Promise<void> {
  const user = auth.currentUser;
  try {
    await user?.getIdToken(forceRefresh);
  } catch (error) {
    if (!hasErrorCode(error, INVALID_SESSION_ERROR_CODES)) throw error;
    if (auth.currentUser === user) await auth.signOut();
  }
}

import { FirebaseAuthError, getAuth, type DecodedIdToken } from "firebase-admin/auth";
import type { CallableRequest } from "firebase-functions/https";
import { createHttpsError } from "./createHttpsError";

const REJECTED_TOKEN_ERROR_CODES = [
  "auth/argument-error",
  "auth/id-token-expired",
  "auth/id-token-revoked",
  "auth/user-disabled",
  "auth/user-not-found",
];

/** `onCall` does not check revocation, so by itself it accepts a deleted user's token for up to an hour. */
export async function authenticateRequest(request: CallableRequest<unknown>): Promise<DecodedIdToken> {
  if (!request.auth) throw createHttpsError("signInRequired", "The Authorization header must hold an ID token");

  try {
    return await getAuth().verifyIdToken(request.auth.rawToken, true);
  } catch (error) {
    if (error instanceof FirebaseAuthError && REJECTED_TOKEN_ERROR_CODES.includes(error.code)) {
      throw createHttpsError("signInRequired", `The ID token was rejected with ${error.code}`);
    }
    throw error;
  }
}

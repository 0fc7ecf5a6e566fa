import {
  CALLABLE_REQUEST_SCHEMAS,
  countUtf8Bytes,
  emailSchema,
  getValidationErrorReason,
  LIMITS,
  type Backup,
  type CallableInput,
  type CallableName,
  type CallableResponses,
  type PutBackupResponse,
} from "@two-skies/core";
import { signInWithCustomToken, type User } from "firebase/auth";
import { callFunction } from "./callFunction";
import { ClientError, getServerErrorDetails } from "./errors";
import { initializeFirebase, type BackendClientOptions, type FirebaseServices } from "./initializeFirebase";
import { runWithDeadline } from "./runWithDeadline";
import type { BackendClient, BackendResult, SignedInUser } from "./types";

/** `userId` is known once the code is verified. `isApplied` means that Firebase has switched to that user. */
type SignInAttempt = { userId: string | null; isApplied: boolean };

/** Firebase is initialized by the first call that needs it, so creating a client makes no request. */
export function createBackendClient(options: BackendClientOptions): BackendClient {
  let services: FirebaseServices | null = null;
  let pendingSignIn: SignInAttempt | null = null;

  function getServices(): FirebaseServices {
    if (!services) {
      services = initializeFirebase(options);
      services.auth.beforeAuthStateChanged(blockStaleSignIn);
    }
    return services;
  }

  /** Firebase cannot abort a sign-in, but it discards one for which this callback throws. */
  function blockStaleSignIn(user: User | null): void {
    if (!user) return;
    if (pendingSignIn?.userId !== user.uid) throw new Error("No sign-in is pending for user.uid");
    pendingSignIn.isApplied = true;
  }

  async function validateAndCall<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
    signal: AbortSignal,
    expectedUserId?: string,
  ): Promise<CallableResponses[Name]> {
    const parsedInput = CALLABLE_REQUEST_SCHEMAS[name].safeParse(input);
    if (!parsedInput.success) throw new ClientError(getValidationErrorReason(parsedInput.error));
    return callFunction(getServices(), name, parsedInput.data, signal, expectedUserId);
  }

  function requestCode(input: CallableInput<"requestCode">): Promise<BackendResult<null>> {
    return runWithDeadline((signal) => validateAndCall("requestCode", input, signal));
  }

  async function signIn(input: CallableInput<"verifyCode">): Promise<BackendResult<SignedInUser>> {
    const attempt: SignInAttempt = { userId: null, isApplied: false };
    pendingSignIn = attempt;
    const result = await runWithDeadline(async (signal) => {
      const { token, userId } = await validateAndCall("verifyCode", input, signal);
      attempt.userId = userId;
      await signInWithCustomToken(getServices().auth, token);
      return { userId, email: emailSchema.parse(input.email) };
    });
    if (pendingSignIn !== attempt) return result;

    pendingSignIn = null;
    // Persisting the session can fail or pass the deadline after Firebase has switched users.
    if (!result.ok && attempt.isApplied) await signOut();
    return result;
  }

  function signOut(): Promise<BackendResult<null>> {
    pendingSignIn = null;
    return runWithDeadline(async () => {
      // If this fails, Firebase's own sign-out below still erases the session.
      await Promise.allSettled([options.clearPersistence?.()]);
      await getServices().auth.signOut();
      return null;
    });
  }

  function putBackup(
    input: CallableInput<"putBackup">,
    expectedUserId?: string,
  ): Promise<BackendResult<PutBackupResponse>> {
    return runWithDeadline(async (signal) => {
      const payloadJson = JSON.stringify(input.payload);
      if (countUtf8Bytes(payloadJson) > LIMITS.backupPayloadBytes) throw new ClientError("payloadTooLarge");
      // The JSON round trip drops undefined properties, which the SDK would send as null.
      return validateAndCall("putBackup", { ...input, payload: JSON.parse(payloadJson) }, signal, expectedUserId);
    });
  }

  function getBackup(expectedUserId?: string): Promise<BackendResult<Backup | null>> {
    return runWithDeadline(async (signal) => {
      try {
        return await validateAndCall("getBackup", null, signal, expectedUserId);
      } catch (error) {
        if (getServerErrorDetails(error)?.reason === "backupNotFound") return null;
        throw error;
      }
    });
  }

  async function deleteAccount(input: CallableInput<"deleteAccount">): Promise<BackendResult<null>> {
    const result = await runWithDeadline((signal) => validateAndCall("deleteAccount", input, signal));
    if (result.ok) await signOut();
    return result;
  }

  return { requestCode, signIn, signOut, putBackup, getBackup, deleteAccount };
}

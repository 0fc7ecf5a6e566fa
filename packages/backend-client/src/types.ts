import type { Backup, CallableInput, PutBackupResponse, ServerErrorReason } from "@two-skies/core";

/** "offline" covers no connection and no response within 15 s. The request may still have reached the server. */
export type BackendErrorReason = "offline" | Exclude<ServerErrorReason, "backupNotFound">;

/** Only "rateLimited" has `retryAfterSeconds`. */
export type BackendError = { reason: BackendErrorReason; retryAfterSeconds?: number };

export type BackendResult<Data> = { ok: true; data: Data } | { ok: false; error: BackendError };

/** `email` is trimmed and in lower case. */
export type SignedInUser = { userId: string; email: string };

/**
 * No method throws or rejects. `email` and `code` can be passed as the user typed them. Firebase persists its session
 * separately from the app's data, so a call with `expectedUserId` fails with "signInRequired" in another user's session.
 */
export type BackendClient = {
  requestCode: (input: CallableInput<"requestCode">) => Promise<BackendResult<null>>;
  /** A sign-in that has failed, or was followed by `signOut` or another `signIn`, never takes effect later. */
  signIn: (input: CallableInput<"verifyCode">) => Promise<BackendResult<SignedInUser>>;
  /** Works offline. It initializes Firebase to erase the persisted session, so a signed-out app must not call it. */
  signOut: () => Promise<BackendResult<null>>;
  /** A conflict is a successful call: check `data.conflict`. */
  putBackup: (input: CallableInput<"putBackup">, expectedUserId?: string) => Promise<BackendResult<PutBackupResponse>>;
  /** `data` is null if the account has no backup. */
  getBackup: (expectedUserId?: string) => Promise<BackendResult<Backup | null>>;
  /** Takes a code requested with the purpose "deleteAccount", and signs out on success. */
  deleteAccount: (input: CallableInput<"deleteAccount">) => Promise<BackendResult<null>>;
};

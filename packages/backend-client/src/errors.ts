import { serverErrorDetailsSchema, type ServerErrorDetails } from "@two-skies/core";
import { FirebaseError } from "firebase/app";
import { FunctionsError } from "firebase/functions";
import type { BackendError, BackendErrorReason } from "./types";

const NETWORK_ERROR_CODES = ["auth/network-request-failed", "auth/timeout", "functions/deadline-exceeded"];

/** A failure that the client detects without a response from the server. */
export class ClientError extends Error {
  readonly reason: BackendErrorReason;

  constructor(reason: BackendErrorReason) {
    super(`Request failed with reason ${reason}`);
    this.reason = reason;
  }
}

export function hasErrorCode(error: unknown, codes: string[]): error is FirebaseError {
  return error instanceof FirebaseError && codes.includes(error.code);
}

export function getServerErrorDetails(error: unknown): ServerErrorDetails | undefined {
  return error instanceof FunctionsError ? serverErrorDetailsSchema.safeParse(error.details).data : undefined;
}

export function toBackendError(error: unknown): BackendError {
  if (error instanceof ClientError) return { reason: error.reason };
  if (isNetworkError(error)) return { reason: "offline" };
  // The Functions runtime rejects an expired ID token before the handler runs, so that error has no details.
  if (hasErrorCode(error, ["functions/unauthenticated"])) return { reason: "signInRequired" };

  const details = getServerErrorDetails(error);
  if (!details || details.reason === "backupNotFound") return { reason: "serverError" };
  return { ...details, reason: details.reason };
}

function isNetworkError(error: unknown): boolean {
  if (hasErrorCode(error, NETWORK_ERROR_CODES)) return true;
  // A failed connection (HTTP status 0) and a truncated response have the same code as an HTTP 500.
  return hasErrorCode(error, ["functions/internal"]) && /\[0\]$|^Response is not valid JSON/.test(error.message);
}

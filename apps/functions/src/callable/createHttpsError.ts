import type { ServerErrorDetails, ServerErrorReason } from "@two-skies/core";
import { HttpsError, type FunctionsErrorCode } from "firebase-functions/https";

const ERROR_CODES: Record<ServerErrorReason, FunctionsErrorCode> = {
  invalidEmail: "invalid-argument",
  invalidCode: "invalid-argument",
  invalidRequest: "invalid-argument",
  rateLimited: "resource-exhausted",
  mailNotSent: "unavailable",
  signInRequired: "unauthenticated",
  backupNotFound: "not-found",
  payloadTooLarge: "invalid-argument",
  olderSchemaVersion: "failed-precondition",
  serverError: "internal",
};

export function createHttpsError(
  reason: ServerErrorReason,
  message: string,
  extraDetails?: Omit<ServerErrorDetails, "reason">,
): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason, ...extraDetails });
}

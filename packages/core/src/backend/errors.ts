import { z } from "zod";

const SERVER_ERROR_REASONS = [
  "invalidEmail",
  // The code is wrong, expired, already used, out of attempts or was requested for another purpose.
  "invalidCode",
  // A field other than `email` and `code` failed validation, which is a defect in the caller.
  "invalidRequest",
  "rateLimited",
  "mailNotSent",
  "signInRequired",
  "backupNotFound",
  "payloadTooLarge",
  // The stored backup has a higher schemaVersion than the upload, so the app needs an update.
  "olderSchemaVersion",
  "serverError",
] as const;
export type ServerErrorReason = (typeof SERVER_ERROR_REASONS)[number];

/** The `details` of every error that a callable throws. Only "rateLimited" has `retryAfterSeconds`. */
export const serverErrorDetailsSchema = z.object({
  reason: z.enum(SERVER_ERROR_REASONS),
  retryAfterSeconds: z.int().min(1).optional(),
});
export type ServerErrorDetails = z.infer<typeof serverErrorDetailsSchema>;

export function getValidationErrorReason(error: z.ZodError): "invalidEmail" | "invalidCode" | "invalidRequest" {
  const fieldNames = error.issues.map((issue) => issue.path[0]);
  if (fieldNames.includes("email")) return "invalidEmail";
  return fieldNames.includes("code") ? "invalidCode" : "invalidRequest";
}

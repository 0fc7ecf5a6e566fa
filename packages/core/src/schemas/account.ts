import { z } from "zod";
import { idSchema, timestampSchema } from "./primitives";

const UPLOAD_STATES = [
  // After a sign-in, until the fetch finds a backup or the parent approves the first upload.
  "unapproved",
  // The only state in which an upload runs.
  "approved",
  // The approving user has signed in again, and the fetch has not yet shown which device owns the backup.
  "resuming",
  // The account has a backup that the parent must restore or replace.
  "conflict",
] as const;
export type UploadState = (typeof UPLOAD_STATES)[number];

export const accountSchema = z.object({
  accountUserId: idSchema,
  email: z.string(),
  /** Set by an HTTP 401. No request runs until the next sign-in. */
  isSessionExpired: z.boolean(),
  uploadState: z.enum(UPLOAD_STATES),
  hasPendingChanges: z.boolean(),
  /** The device's time at its last acknowledged upload. */
  lastBackupAt: timestampSchema.nullable(),
  /** The `updatedAt` of the last upload that was sent, acknowledged or not. */
  lastSentUpdatedAt: timestampSchema.nullable(),
  /** The `updatedAt` of the last acknowledged upload, or of a backup that the parent then restored or chose to replace. */
  expectedUpdatedAt: timestampSchema.nullable(),
  isCrashReportingOn: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

import { z } from "zod";
import { idSchema, timestampSchema, type Timestamp } from "../schemas/primitives";
import { LANGUAGES } from "../schemas/settings";
import { codePurposeSchema, codeSchema, emailSchema } from "./credentials";

const MAX_DEVICE_ID_LENGTH = 128;
/** ISO 8601 allows any number of fractional digits; this length allows nanoseconds. */
const MAX_TIMESTAMP_LENGTH = 30;

const updatedAtSchema = timestampSchema.max(MAX_TIMESTAMP_LENGTH);

/**
 * The input of each callable. Parsing drops unknown fields. Optional fields accept null, because the Firebase SDK
 * sends undefined as null.
 */
export const CALLABLE_REQUEST_SCHEMAS = {
  requestCode: z.object({
    email: emailSchema,
    /** Defaults to English, also for a language that only a newer app knows. */
    language: z.enum(LANGUAGES).nullish().catch(null),
    /** Defaults to "signIn". */
    purpose: codePurposeSchema.nullish(),
  }),
  verifyCode: z.object({ email: emailSchema, code: codeSchema }),
  putBackup: z.object({
    schemaVersion: z.int().min(1),
    /** Any JSON object, so that the server never refuses the data of a newer app. */
    payload: z.record(z.string(), z.unknown()),
    updatedAt: updatedAtSchema,
    deviceId: idSchema.max(MAX_DEVICE_ID_LENGTH).nullish(),
    /** The `updatedAt` of another device's backup that this upload is meant to replace. */
    expectedUpdatedAt: updatedAtSchema.nullish(),
  }),
  getBackup: z.object({}).nullish(),
  deleteAccount: z.object({ code: codeSchema }),
};

export type CallableName = keyof typeof CALLABLE_REQUEST_SCHEMAS;
export type CallableInput<Name extends CallableName> = z.infer<(typeof CALLABLE_REQUEST_SCHEMAS)[Name]>;

export type Backup = {
  userId: string;
  schemaVersion: number;
  /** Not validated by the server: pass the backup to `parseBackupPayload`. */
  payload: unknown;
  updatedAt: Timestamp;
  /** Null if the upload named no device. */
  deviceId: string | null;
};

/** `updatedAt` is that of the backup that is now stored. On a conflict nothing was written. */
export type PutBackupResponse = { conflict: boolean; updatedAt: Timestamp };

export type CallableResponses = {
  requestCode: null;
  verifyCode: { token: string; userId: string };
  putBackup: PutBackupResponse;
  getBackup: Backup;
  deleteAccount: null;
};

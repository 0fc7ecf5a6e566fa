import { z } from "zod";
import { calendarDataSchema, type CalendarData } from "./calendarData";
import { deviceStateSchema } from "./deviceState";

/** The format version of both the stored value and the backup payload. */
export const SCHEMA_VERSION = 1;

const versionSchema = z.object({ schemaVersion: z.int().min(1) });

const storedDataSchema = z.object({ calendar: calendarDataSchema, device: deviceStateSchema });
export type StoredData = z.infer<typeof storedDataSchema>;

const backupPayloadSchema = z
  .object({ payload: calendarDataSchema.refine(({ patterns }) => patterns.length > 0) })
  .transform(({ payload }) => payload);

export type ParseError = "damaged" | "newerVersion";
export type ParseResult<Data> = { ok: true; data: Data } | { ok: false; error: ParseError };

export function serializeStoredData({ calendar, device }: StoredData): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, calendar, device });
}

export function parseStoredData(json: string): ParseResult<StoredData> {
  try {
    return parseVersioned(storedDataSchema, JSON.parse(json));
  } catch {
    return { ok: false, error: "damaged" };
  }
}

export function parseBackupPayload(backup: { schemaVersion: number; payload: unknown }): ParseResult<CalendarData> {
  return parseVersioned(backupPayloadSchema, backup);
}

function parseVersioned<Data>(schema: z.ZodType<Data>, input: unknown): ParseResult<Data> {
  const version = versionSchema.safeParse(input);
  if (!version.success) return { ok: false, error: "damaged" };
  if (version.data.schemaVersion > SCHEMA_VERSION) return { ok: false, error: "newerVersion" };
  const result = schema.safeParse(input);
  return result.success ? { ok: true, data: result.data } : { ok: false, error: "damaged" };
}

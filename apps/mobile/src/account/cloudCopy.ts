import { parseBackupPayload, type Backup, type CalendarData, type ParseError, type Timestamp } from "@two-skies/core";

type CloudCopyMetadata = { updatedAt: Timestamp; isFromThisDevice: boolean };

export type ReadableCloudCopy = CloudCopyMetadata & { status: "readable"; calendar: CalendarData };

/** The validated result of fetching the account's backup. */
export type CloudCopy = ReadableCloudCopy | (CloudCopyMetadata & { status: ParseError }) | { status: "missing" };

export function toCloudCopy(backup: Backup | null, deviceId: string | null): CloudCopy {
  if (!backup) return { status: "missing" };

  const metadata = { updatedAt: backup.updatedAt, isFromThisDevice: deviceId !== null && backup.deviceId === deviceId };
  const result = parseBackupPayload(backup);
  return result.ok ? { ...metadata, status: "readable", calendar: result.data } : { ...metadata, status: result.error };
}

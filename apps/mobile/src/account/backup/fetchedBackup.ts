import { parseBackupPayload, type Backup, type CalendarData, type ParseError, type Timestamp } from "@two-skies/core";

type FetchedBackupMetadata = { updatedAt: Timestamp; isFromThisDevice: boolean };

export type ReadableBackup = FetchedBackupMetadata & { status: "readable"; calendar: CalendarData };

/** The validated result of fetching the account's backup. */
export type FetchedBackup = ReadableBackup | (FetchedBackupMetadata & { status: ParseError }) | { status: "missing" };

export function toFetchedBackup(backup: Backup | null, deviceId: string | null): FetchedBackup {
  if (!backup) return { status: "missing" };

  const metadata = { updatedAt: backup.updatedAt, isFromThisDevice: deviceId !== null && backup.deviceId === deviceId };
  const result = parseBackupPayload(backup);
  return result.ok ? { ...metadata, status: "readable", calendar: result.data } : { ...metadata, status: result.error };
}

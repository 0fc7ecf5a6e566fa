import type { Backup, CallableInput } from "./callables";

export type BackupMetadata = Pick<Backup, "schemaVersion" | "updatedAt" | "deviceId">;

/** By `updatedAt` alone, a reinstalled app would replace the only good copy with a new, empty calendar. */
export function getUploadOutcome(
  stored: BackupMetadata,
  upload: CallableInput<"putBackup">,
): "accepted" | "conflict" | "olderSchemaVersion" {
  if (upload.schemaVersion < stored.schemaVersion) return "olderSchemaVersion";

  const storedTimeMs = Date.parse(stored.updatedAt);
  if (storedTimeMs > Date.parse(upload.updatedAt)) return "conflict";
  if (!upload.deviceId || upload.deviceId === stored.deviceId) return "accepted";
  return upload.expectedUpdatedAt && Date.parse(upload.expectedUpdatedAt) === storedTimeMs ? "accepted" : "conflict";
}

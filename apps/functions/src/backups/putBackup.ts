import type { CallableInput } from "@two-skies/core";
import { getFirestore } from "firebase-admin/firestore";
import { authenticateRequest } from "../callable/authenticateRequest";
import { createHttpsError } from "../callable/createHttpsError";
import { defineCallable } from "../callable/defineCallable";
import { getBackupRef, type BackupMetadata } from "../collections";
import { compressPayload } from "./payloadCompression";

const METADATA_FIELDS: (keyof BackupMetadata)[] = ["schemaVersion", "updatedAt", "deviceId"];

export const putBackup = defineCallable({ name: "putBackup" }, async (upload, request) => {
  const { uid } = await authenticateRequest(request);
  const { schemaVersion, updatedAt, deviceId = null } = upload;
  const gzippedPayload = await compressPayload(upload.payload);
  const backupRef = getBackupRef(uid);

  return getFirestore().runTransaction(async (transaction) => {
    const [snapshot] = await transaction.getAll(backupRef, { fieldMask: METADATA_FIELDS });
    const stored: BackupMetadata | undefined = snapshot?.data();

    if (!stored) {
      // deleteAccount can have run since the first check, and a deleted user's backup must not be recreated.
      await authenticateRequest(request);
    } else if (schemaVersion < stored.schemaVersion) {
      const message = `schemaVersion must be at least ${stored.schemaVersion}, received ${schemaVersion}`;
      throw createHttpsError("olderSchemaVersion", message);
    } else if (hasConflict(stored, upload)) {
      return { conflict: true, updatedAt: stored.updatedAt };
    }

    transaction.set(backupRef, { schemaVersion, updatedAt, deviceId, gzippedPayload });
    return { conflict: false, updatedAt };
  });
});

/** By `updatedAt` alone, a reinstalled app would replace the only good copy with a new, empty calendar. */
function hasConflict(stored: BackupMetadata, upload: CallableInput<"putBackup">): boolean {
  const storedTimeMs = Date.parse(stored.updatedAt);
  if (storedTimeMs > Date.parse(upload.updatedAt)) return true;
  if (!upload.deviceId || upload.deviceId === stored.deviceId) return false;
  return !upload.expectedUpdatedAt || Date.parse(upload.expectedUpdatedAt) !== storedTimeMs;
}

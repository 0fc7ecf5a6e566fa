import { getUploadOutcome, type BackupMetadata } from "@two-skies/core";
import { getFirestore } from "firebase-admin/firestore";
import { authenticateRequest } from "../callable/authenticateRequest";
import { createHttpsError } from "../callable/createHttpsError";
import { defineCallable } from "../callable/defineCallable";
import { getBackupRef } from "../collections";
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

    if (stored) {
      const outcome = getUploadOutcome(stored, upload);
      if (outcome === "conflict") return { conflict: true, updatedAt: stored.updatedAt };
      if (outcome === "olderSchemaVersion") {
        const message = `schemaVersion must be at least ${stored.schemaVersion}, received ${schemaVersion}`;
        throw createHttpsError(outcome, message);
      }
    } else {
      // deleteAccount can have run since the first check, and a deleted user's backup must not be recreated.
      await authenticateRequest(request);
    }

    transaction.set(backupRef, { schemaVersion, updatedAt, deviceId, gzippedPayload });
    return { conflict: false, updatedAt };
  });
});

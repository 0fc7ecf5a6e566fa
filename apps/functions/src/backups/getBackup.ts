import { authenticateRequest } from "../callable/authenticateRequest";
import { createHttpsError } from "../callable/createHttpsError";
import { defineCallable } from "../callable/defineCallable";
import { getBackupRef } from "../collections";
import { decompressPayload } from "./payloadCompression";

export const getBackup = defineCallable({ name: "getBackup" }, async (_input, request) => {
  const { uid } = await authenticateRequest(request);
  const stored = (await getBackupRef(uid).get()).data();
  if (!stored) throw createHttpsError("backupNotFound", "The user has no backup");

  const { schemaVersion, gzippedPayload, updatedAt, deviceId } = stored;
  return { userId: uid, schemaVersion, payload: await decompressPayload(gzippedPayload), updatedAt, deviceId };
});

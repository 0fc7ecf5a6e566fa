import type { BackendErrorReason } from "@two-skies/backend-client";
import type { CallableInput } from "@two-skies/core";

export const MONDAY = "2027-01-11T08:00:00.000Z";
export const TUESDAY = "2027-01-12T08:00:00.000Z";
export const WEDNESDAY = "2027-01-13T08:00:00.000Z";

export function createUpload(fields: Partial<CallableInput<"putBackup">> = {}) {
  return { schemaVersion: 1, payload: { childName: "Mia" }, updatedAt: MONDAY, deviceId: "first-device", ...fields };
}

export function createFailure(reason: BackendErrorReason) {
  return { ok: false, error: { reason } };
}

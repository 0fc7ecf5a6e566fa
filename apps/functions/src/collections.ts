import type { BackupMetadata } from "@two-skies/core";
import { getFirestore, type DocumentReference, type Timestamp } from "firebase-admin/firestore";
import { computeHmac } from "./computeHmac";

type BackupDocument = BackupMetadata & { gzippedPayload: Buffer };

export type ActiveCode = { hmac: string; expiresAtMs: number; attemptCount: number };

/** The latest code and the rate limit state of one e-mail address. */
export type CodeRecord = {
  activeCode: ActiveCode | null;
  cooldownUntilMs: number;
  sendTimesMs: number[];
  failureTimesMs: number[];
  /** Read only by Firestore's TTL policy. */
  deleteAt: Timestamp;
};

type IpRecord = Pick<CodeRecord, "sendTimesMs" | "deleteAt">;

export function getBackupRef(userId: string): DocumentReference<BackupDocument> {
  return getDocumentRef("backups", userId);
}

export function getCodeRecordRef(email: string): DocumentReference<CodeRecord> {
  return getDocumentRef("codeRecords", computeHmac(email));
}

export function getIpRecordRef(clientNetwork: string): DocumentReference<IpRecord> {
  return getDocumentRef("ipRecords", computeHmac(clientNetwork));
}

function getDocumentRef<Data>(collectionName: string, documentId: string): DocumentReference<Data> {
  return getFirestore().collection(collectionName).doc(documentId) as DocumentReference<Data>;
}

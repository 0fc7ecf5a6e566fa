import { SCHEMA_VERSION, type Account, type Backup } from "@two-skies/core";
import { createFakeBackend } from "./fakes/createFakeBackend";
import { createCalendarData } from "./scenario";

export const PARENT_EMAIL = "parent@example.com";

const DEVICE_ID = "device-1";
/** 4:12 PM on the default day. */
const LAST_BACKUP_AT = "2027-01-15T21:12:00.000Z";

/** An account whose uploads are approved and whose last backup is current. */
export function createAccount(fields: Partial<Account> = {}): Account {
  return {
    accountUserId: "user-1",
    email: PARENT_EMAIL,
    isSessionExpired: false,
    uploadState: "approved",
    hasPendingChanges: false,
    lastBackupAt: LAST_BACKUP_AT,
    lastSentUpdatedAt: LAST_BACKUP_AT,
    expectedUpdatedAt: null,
    isCrashReportingOn: true,
    ...fields,
  };
}

/** The backup that the device of `createSignedInOptions` uploaded. */
export function createBackup(fields: Partial<Backup> = {}) {
  return {
    schemaVersion: SCHEMA_VERSION,
    payload: createCalendarData(),
    updatedAt: LAST_BACKUP_AT,
    deviceId: DEVICE_ID,
    ...fields,
  };
}

/**
 * Options for `startStore` and `renderApp`: a signed-in device that owns the account's backup. Today's check-in is
 * already stored, so the launch changes nothing.
 */
export function createSignedInOptions(accountFields: Partial<Account> = {}) {
  const calendar = createCalendarData({
    stickers: {
      checkIns: [{ date: "2027-01-15", stickerId: "fox" }],
      earnedStickers: [{ stickerId: "fox", earnedAt: "2027-01-15T13:00:00.000Z" }],
      unlockedPackIds: ["forest"],
    },
  });
  const backend = createFakeBackend();
  backend.session = { userId: backend.server.findOrCreateUserId(PARENT_EMAIL), email: PARENT_EMAIL };
  backend.server.backups.set(PARENT_EMAIL, createBackup({ payload: calendar }));
  return { calendar, device: { deviceId: DEVICE_ID, account: createAccount(accountFields) }, services: { backend } };
}

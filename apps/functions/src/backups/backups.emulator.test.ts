import { randomBytes } from "node:crypto";
import { parseBackupPayload } from "@two-skies/core";
import { createSampleData } from "@two-skies/mobile-dev/sample-data/createSampleData";
import { SAMPLE_DAY_COUNTS } from "@two-skies/mobile-dev/sample-data/sampleSizes";
import { beforeAll, beforeEach, describe, expect, it } from "vitest";
import { unwrapResult } from "../../dev/emulatorClient";
import { createSignedInAccount } from "../../test/accounts";
import { createFailure, createUpload, MONDAY, TUESDAY, WEDNESDAY } from "../../test/fixtures";
import { createErrorResponse, postCallable } from "../../test/postCallable";
import { getBackupRef } from "../collections";

let account;

beforeAll(async () => {
  account = await createSignedInAccount();
});

beforeEach(async () => {
  await getBackupRef(account.userId).delete();
});

async function putBackup(fields) {
  return unwrapResult(await account.client.putBackup(createUpload(fields)));
}

async function getBackup() {
  return unwrapResult(await account.client.getBackup());
}

function postUpload(fields) {
  return postCallable("putBackup", createUpload(fields), { idToken: account.idToken });
}

describe("storage", () => {
  it("returns the stored backup with its user and device", async () => {
    await putBackup();

    expect(await getBackup()).toEqual({
      userId: account.userId,
      schemaVersion: 1,
      payload: { childName: "Mia" },
      updatedAt: MONDAY,
      deviceId: "first-device",
    });
  });

  it("restores 15 years of data identically", async () => {
    const calendar = createSampleData({ today: "2027-01-15", dayCount: SAMPLE_DAY_COUNTS["15-years"] });

    await putBackup({ payload: calendar });

    expect(parseBackupPayload(await getBackup())).toStrictEqual({ ok: true, data: calendar });
  });

  it("answers 404 when there is no backup", async () => {
    const response = await postCallable("getBackup", null, { idToken: account.idToken });

    expect(response).toMatchObject(createErrorResponse(404, "backupNotFound"));
  });

  it("gives the app null when there is no backup", async () => {
    expect(await getBackup()).toBeNull();
  });

  it("keeps JSON that Firestore could not store as fields", async () => {
    const payload = { "": [[1, 2], []], "a.b": null, __name__: "Zoë 🌙", fraction: 0.1 };

    await putBackup({ payload });

    expect((await getBackup()).payload).toStrictEqual(payload);
  });

  it("omits an undefined property instead of storing null", async () => {
    await putBackup({ payload: { event: { title: "Swimming", time: undefined } } });

    expect((await getBackup()).payload).toStrictEqual({ event: { title: "Swimming" } });
  });

  it("returns a newer app's backup, which the app recognizes as newer", async () => {
    await putBackup({ schemaVersion: 99 });

    expect(parseBackupPayload(await getBackup())).toEqual({ ok: false, error: "newerVersion" });
  });

  it("returns corrupt stored bytes as a backup that the app recognizes as damaged", async () => {
    await putBackup();
    await getBackupRef(account.userId).update({ gzippedPayload: Buffer.from("not gzip") });

    expect(parseBackupPayload(await getBackup())).toEqual({ ok: false, error: "damaged" });
  });
});

describe("ownership", () => {
  it.each([
    ["putBackup", createUpload()],
    ["getBackup", null],
  ])("answers %s with 401 without an ID token", async (name, input) => {
    expect(await postCallable(name, input)).toMatchObject(createErrorResponse(401, "signInRequired"));
  });

  it("does not read the backup of a user named in the input", async () => {
    await putBackup();
    const { idToken } = await createSignedInAccount();

    const response = await postCallable("getBackup", { userId: account.userId, uid: account.userId }, { idToken });

    expect(response).toMatchObject(createErrorResponse(404, "backupNotFound"));
  });

  it("does not write the backup of a user named in the input", async () => {
    const { client, userId } = await createSignedInAccount();

    await postUpload({ userId, uid: userId });

    expect(await client.getBackup()).toEqual({ ok: true, data: null });
  });

  it("stores no role or entitlement from the input", async () => {
    await postUpload({ role: "admin", entitlements: ["premium"] });

    const stored = (await getBackupRef(account.userId).get()).data();
    expect(Object.keys(stored).sort()).toEqual(["deviceId", "gzippedPayload", "schemaVersion", "updatedAt"]);
  });
});

describe("conflicts", () => {
  const payload = { childName: "Noah" };

  beforeEach(async () => {
    await putBackup({ updatedAt: TUESDAY });
  });

  it.each([
    ["a newer upload of the same device, which may have missed the last response", { updatedAt: WEDNESDAY }],
    ["a retry with the same updatedAt", { updatedAt: TUESDAY }],
    [
      "an upload of the same device with a stale expectedUpdatedAt",
      { updatedAt: WEDNESDAY, expectedUpdatedAt: MONDAY },
    ],
    ["a newer upload without a deviceId", { updatedAt: WEDNESDAY, deviceId: undefined }],
    [
      "another device's upload that expects the stored backup",
      { updatedAt: WEDNESDAY, deviceId: "new-device", expectedUpdatedAt: TUESDAY },
    ],
  ])("stores %s", async (_description, fields) => {
    expect(await putBackup({ payload, ...fields })).toEqual({ conflict: false, updatedAt: fields.updatedAt });
    expect((await getBackup()).payload).toEqual({ childName: "Noah" });
  });

  it.each([
    ["an older upload of the same device", { updatedAt: MONDAY }],
    ["an older upload without a deviceId", { updatedAt: MONDAY, deviceId: undefined }],
    ["a newer upload after a reinstall or reset", { updatedAt: WEDNESDAY, deviceId: "new-installation" }],
    [
      "another device's upload that expects an earlier backup",
      { updatedAt: WEDNESDAY, deviceId: "new-device", expectedUpdatedAt: MONDAY },
    ],
  ])("keeps the stored backup for %s", async (_description, fields) => {
    expect(await putBackup({ payload, ...fields })).toEqual({ conflict: true, updatedAt: TUESDAY });
    expect((await getBackup()).payload).toEqual({ childName: "Mia" });
  });

  it("keeps the new device's backup when the old device uploads again", async () => {
    await putBackup({ payload, updatedAt: WEDNESDAY, deviceId: "new-device", expectedUpdatedAt: TUESDAY });

    await putBackup({ updatedAt: "2027-02-01T08:00:00.000Z", expectedUpdatedAt: TUESDAY });

    expect(await getBackup()).toMatchObject({ deviceId: "new-device", payload: { childName: "Noah" } });
  });

  it("stores an upload dated 1 ms after a backup from a clock set to 2030", async () => {
    await putBackup({ updatedAt: "2030-06-01T08:00:00Z" });

    await putBackup({ payload, updatedAt: "2030-06-01T08:00:00.001Z" });

    expect((await getBackup()).payload).toEqual({ childName: "Noah" });
  });

  it("lets only one of two concurrent devices replace the backup", async () => {
    const responses = await Promise.all(
      ["second-device", "third-device"].map((deviceId) =>
        postUpload({ deviceId, updatedAt: WEDNESDAY, expectedUpdatedAt: TUESDAY }),
      ),
    );

    expect(responses.map(({ result }) => result.conflict).sort()).toEqual([false, true]);
  });

  it("refuses a schemaVersion below the stored one", async () => {
    await putBackup({ schemaVersion: 2, updatedAt: TUESDAY });

    const result = await account.client.putBackup(createUpload({ schemaVersion: 1, updatedAt: WEDNESDAY }));

    expect(result).toEqual(createFailure("olderSchemaVersion"));
    expect((await getBackup()).schemaVersion).toBe(2);
  });
});

describe("input limits", () => {
  function createPayloadOfSize(byteCount) {
    return { text: "a".repeat(byteCount - '{"text":""}'.length) };
  }

  beforeEach(async () => {
    await putBackup();
  });

  it("stores a payload of exactly 2 MB", async () => {
    await putBackup({ payload: createPayloadOfSize(2_000_000) });

    expect(JSON.stringify((await getBackup()).payload)).toHaveLength(2_000_000);
  });

  it("refuses a payload above 2 MB and keeps the earlier backup", async () => {
    const response = await postUpload({ payload: createPayloadOfSize(2_000_001) });

    expect(response).toMatchObject(createErrorResponse(400, "payloadTooLarge"));
    expect((await getBackup()).payload).toEqual({ childName: "Mia" });
  });

  it("refuses a payload that does not compress to fit a document and keeps the earlier backup", async () => {
    const payload = { text: randomBytes(1_200_000).toString("base64") };

    expect(await account.client.putBackup(createUpload({ payload }))).toEqual(createFailure("payloadTooLarge"));
    expect((await getBackup()).payload).toEqual({ childName: "Mia" });
  });

  it.each([
    ["an array as payload", { payload: [] }],
    ["null as payload", { payload: null }],
    ["a fractional schemaVersion", { schemaVersion: 1.5 }],
    ["an updatedAt that is not a timestamp", { updatedAt: "tomorrow" }],
    ["a deviceId of 129 characters", { deviceId: "d".repeat(129) }],
  ])("refuses %s", async (_description, fields) => {
    expect(await postUpload(fields)).toMatchObject(createErrorResponse(400, "invalidRequest"));
  });
});

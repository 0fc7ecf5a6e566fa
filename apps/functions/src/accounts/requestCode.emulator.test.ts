import { beforeEach, describe, expect, it } from "vitest";
import { createEmulatorClient, createUniqueEmail, signInWithEmailedCode } from "../../dev/emulatorClient";
import { EMULATOR_PARAMS } from "../../dev/emulatorSettings";
import { readLatestCode, readMessages, rejectNextMessage } from "../../dev/inboxClient";
import { ageCodeRecord, requestAndReadCode } from "../../test/codes";
import { createFailure } from "../../test/fixtures";
import { createErrorResponse, postCallable } from "../../test/postCallable";
import { getCodeRecordRef, getIpRecordRef } from "../collections";

let client;
let email;

beforeEach(() => {
  client = createEmulatorClient();
  email = createUniqueEmail();
});

async function sendCodesOneMinuteApart(count) {
  for (let index = 0; index < count; index++) {
    await requestAndReadCode(email);
    await ageCodeRecord(email, { minutes: 1 });
  }
}

describe("delivery", () => {
  it("sends one English sign-in e-mail by default", async () => {
    await client.requestCode({ email });

    expect(await readMessages(email)).toMatchObject([{ recipients: [email], subject: "Your Two Skies sign-in code" }]);
  });

  it("sends a code of six digits", async () => {
    await client.requestCode({ email });

    expect(await readLatestCode(email)).toMatch(/^\d{6}$/);
  });

  it("names the purpose in the requested language", async () => {
    await client.requestCode({ email, language: "de", purpose: "deleteAccount" });

    expect(await readMessages(email)).toMatchObject([{ subject: "Dein Code zum Löschen deines Kontos bei Two Skies" }]);
  });

  it("falls back to English for an unknown language", async () => {
    await postCallable("requestCode", { email, language: "pt" });

    expect(await readMessages(email)).toMatchObject([{ subject: "Your Two Skies sign-in code" }]);
  });

  it("gives a known and an unknown address the same response", async () => {
    await signInWithEmailedCode(client, email);

    expect(await postCallable("requestCode", { email })).toEqual({ status: 200, result: null });
    expect(await postCallable("requestCode", { email: createUniqueEmail() })).toEqual({ status: 200, result: null });
  });

  it("stores neither the address nor the code", async () => {
    const code = await requestAndReadCode(email);

    const snapshot = await getCodeRecordRef(email).get();
    expect(snapshot.data().activeCode.hmac).toMatch(/^[0-9a-f]{64}$/);
    expect(JSON.stringify([snapshot.id, snapshot.data()])).not.toMatch(new RegExp(`@|\\b${code}\\b`));
  });

  it.each([
    ["a line break", "\r\nBcc: other@example.com"],
    ["a second recipient after a comma", ",other@example.com"],
    ["a second recipient after a semicolon", ";other@example.com"],
    ["a second recipient in angle brackets", " <other@example.com>"],
  ])("refuses an address with %s and sends no e-mail", async (_description, suffix) => {
    const response = await postCallable("requestCode", { email: email + suffix });

    expect(response).toMatchObject(createErrorResponse(400, "invalidEmail"));
    expect(await readMessages(email)).toEqual([]);
    expect(await readMessages("other@example.com")).toEqual([]);
  });
});

describe("a failed send", () => {
  it("is reported", async () => {
    await rejectNextMessage(email);

    expect(await client.requestCode({ email })).toEqual(createFailure("mailNotSent"));
  });

  it("starts no cooldown", async () => {
    await rejectNextMessage(email);
    await client.requestCode({ email });

    expect(await client.requestCode({ email })).toMatchObject({ ok: true });
  });

  it("does not count toward the address's hourly limit", async () => {
    await sendCodesOneMinuteApart(4);
    await rejectNextMessage(email);
    await client.requestCode({ email });

    expect(await client.requestCode({ email })).toMatchObject({ ok: true });
  });

  it("leaves the earlier code valid", async () => {
    await sendCodesOneMinuteApart(1);
    await rejectNextMessage(email);
    await client.requestCode({ email });

    expect(await client.signIn({ email, code: await readLatestCode(email) })).toMatchObject({ ok: true });
  });
});

describe("limits per address", () => {
  it("refuses a resend within 60 s and reports the remaining time", async () => {
    await client.requestCode({ email });

    expect((await client.requestCode({ email })).error).toEqual({
      reason: "rateLimited",
      retryAfterSeconds: expect.toSatisfy((seconds) => seconds >= 1 && seconds <= 60),
    });
  });

  it("allows a resend after 60 s", async () => {
    await sendCodesOneMinuteApart(1);

    expect(await client.requestCode({ email })).toMatchObject({ ok: true });
  });

  it("clears the cooldown on a successful sign-in", async () => {
    await signInWithEmailedCode(client, email);

    expect(await client.requestCode({ email })).toMatchObject({ ok: true });
  });

  it("sends one e-mail for two concurrent requests", async () => {
    await Promise.all([postCallable("requestCode", { email }), postCallable("requestCode", { email })]);

    expect(await readMessages(email)).toHaveLength(1);
  });

  it("refuses the sixth send in an hour", async () => {
    await sendCodesOneMinuteApart(5);
    await ageCodeRecord(email, { minutes: 53 });

    expect(await client.requestCode({ email })).toMatchObject(createFailure("rateLimited"));
  });

  it("allows a sixth send an hour after the first", async () => {
    await sendCodesOneMinuteApart(5);
    await ageCodeRecord(email, { minutes: 55 });

    expect(await client.requestCode({ email })).toMatchObject({ ok: true });
  });
});

describe("limit per IP address", () => {
  beforeEach(async () => {
    const sendTimesMs = Array(EMULATOR_PARAMS.MAX_SENDS_PER_IP_PER_HOUR - 1).fill(Date.now());
    await getIpRecordRef("192.0.2.1").set({ sendTimesMs });
  });

  function requestCodeFrom(forwardedFor) {
    return postCallable("requestCode", { email: createUniqueEmail() }, { forwardedFor });
  }

  it("refuses the first send above the limit", async () => {
    expect(await requestCodeFrom("192.0.2.1")).toMatchObject({ status: 200 });
    expect(await requestCodeFrom("192.0.2.1")).toMatchObject(createErrorResponse(429, "rateLimited"));
  });

  it("does not affect another IP address", async () => {
    await requestCodeFrom("192.0.2.1");

    expect(await requestCodeFrom("192.0.2.2")).toMatchObject({ status: 200 });
  });
});

import { getAuth } from "firebase-admin/auth";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { createUniqueEmail, signInWithEmailedCode, unwrapResult } from "../dev/emulatorClient";
import { createSignedInAccount } from "./accounts";
import { createFailure, createUpload, TUESDAY } from "./fixtures";

const realFetch = globalThis.fetch;

let account;

beforeEach(async () => {
  account = await createSignedInAccount();
});

afterEach(() => {
  vi.useRealTimers();
});

/** Passes the next request whose URL contains `urlPart` to `handleRequest`, and all others to the emulators. */
function interceptNextRequest(urlPart, handleRequest) {
  const spy = vi.spyOn(globalThis, "fetch").mockImplementation((url, init) => {
    if (!String(url).includes(urlPart)) return realFetch(url, init);
    spy.mockRestore();
    return handleRequest(() => realFetch(url, init));
  });
}

function createUnauthenticatedResponse() {
  return Response.json({ error: { status: "UNAUTHENTICATED", message: "Unauthenticated" } }, { status: 401 });
}

it("stores the next upload after one that timed out but reached the server", async () => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  interceptNextRequest("/putBackup", async (forwardRequest) => {
    await forwardRequest();
    vi.advanceTimersByTime(15_000);
    return new Promise(() => {});
  });
  expect(await account.client.putBackup(createUpload())).toEqual(createFailure("offline"));
  vi.useRealTimers();

  const result = await account.client.putBackup(createUpload({ updatedAt: TUESDAY }));

  expect(result).toEqual({ ok: true, data: { conflict: false, updatedAt: TUESDAY } });
});

it("refuses an upload that is meant for another user than the session's", async () => {
  const result = await account.client.putBackup(createUpload(), "another-user");

  expect(result).toEqual(createFailure("signInRequired"));
  expect(await account.client.getBackup(account.userId)).toEqual({ ok: true, data: null });
});

it("refuses a fetch that is meant for another user than the session's", async () => {
  expect(await account.client.getBackup("another-user")).toEqual(createFailure("signInRequired"));
});

it("requires a sign-in after signOut", async () => {
  unwrapResult(await account.client.signOut());

  expect(await account.client.getBackup()).toEqual(createFailure("signInRequired"));
});

it("requires a sign-in when the user is disabled", async () => {
  await getAuth().updateUser(account.userId, { disabled: true });

  expect(await account.client.getBackup()).toEqual(createFailure("signInRequired"));
});

describe("after an HTTP 401", () => {
  it("succeeds on the retry", async () => {
    interceptNextRequest("/putBackup", async () => createUnauthenticatedResponse());

    expect(await account.client.putBackup(createUpload())).toMatchObject({ data: { conflict: false } });
  });

  it("does not retry an upload as a user who signed in meanwhile", async () => {
    interceptNextRequest("/putBackup", async () => {
      await signInWithEmailedCode(account.client, createUniqueEmail());
      return createUnauthenticatedResponse();
    });

    await account.client.putBackup(createUpload());

    expect(await account.client.getBackup()).toEqual({ ok: true, data: null });
  });
});

import { randomUUID } from "node:crypto";
import { deleteApp } from "firebase/app";
import { inMemoryPersistence } from "firebase/auth";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { createBackendClient } from "./createBackendClient";

// These tests run the real SDK on a stubbed fetch, for network failures that the emulators cannot produce. The tests
// in apps/functions run this client against the emulators.

const UPLOAD = { schemaVersion: 1, payload: {}, updatedAt: "2027-01-11T08:00:00.000Z" };

let client;
let clearPersistence;
let auth;
let handlers;
let requestedEndpoints;

beforeEach(() => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  auth = undefined;
  clearPersistence = vi.fn();
  requestedEndpoints = [];
  // Each stub token equals the user id, which is the local part of the address.
  handlers = {
    verifyCode: (body) => {
      const [userId] = JSON.parse(body).data.email.split("@");
      return Response.json({ result: { token: userId, userId } });
    },
    "accounts:signInWithCustomToken": (body) =>
      Response.json({ idToken: JSON.parse(body).token, refreshToken: "refresh", expiresIn: "3600" }),
    "accounts:lookup": (body) => Response.json({ users: [{ localId: JSON.parse(body).idToken }] }),
    token: () => Response.json({ access_token: "refreshed", refresh_token: "refresh", expires_in: "3600" }),
  };
  vi.mocked(fetch).mockImplementation(async (url, { body }) => {
    const endpoint = new URL(url).pathname.split("/").at(-1);
    requestedEndpoints.push(endpoint);
    return handlers[endpoint](body);
  });
  client = createClient(randomUUID());
});

afterEach(() => {
  vi.useRealTimers();
});

function createClient(appName) {
  return createBackendClient({
    firebaseOptions: { projectId: "demo-two-skies", apiKey: "demo-api-key" },
    persistence: inMemoryPersistence,
    clearPersistence,
    appName,
    onInitialized: (services) => (auth = services.auth),
  });
}

/** Replaces the client with an uninitialized one on the same persistence, as a relaunch does. */
async function recreateClient() {
  const { name } = auth.app;
  await deleteApp(auth.app);
  client = createClient(name);
}

function signInAs(userId) {
  return client.signIn({ email: `${userId}@example.com`, code: "123456" });
}

function throwNetworkError() {
  throw new TypeError("Network request failed");
}

/** Resolves when the next request to `endpoint` arrives, to a function that delivers its response. */
function holdNextResponse(endpoint) {
  const handleRequest = handlers[endpoint];
  return new Promise((resolveArrival) => {
    handlers[endpoint] = (body) => {
      handlers[endpoint] = handleRequest;
      return new Promise((resolveResponse) => {
        resolveArrival(async () => {
          resolveResponse(handleRequest(body));
          await vi.advanceTimersByTimeAsync(1);
        });
      });
    };
  });
}

describe("before the first request", () => {
  it("does not initialize Firebase", () => {
    expect(auth).toBeUndefined();
  });

  it.each([
    ["invalidEmail", () => client.requestCode({ email: "parent" })],
    ["invalidCode", () => client.signIn({ email: "parent@example.com", code: "123" })],
    ["payloadTooLarge", () => client.putBackup({ ...UPLOAD, payload: { text: "é".repeat(1_000_000) } })],
    ["signInRequired", () => client.putBackup(UPLOAD)],
  ])("reports %s without a request", async (reason, callClient) => {
    expect(await callClient()).toEqual({ ok: false, error: { reason } });
    expect(requestedEndpoints).toEqual([]);
  });

  it("reports a failed initialization instead of throwing", async () => {
    const clientWithoutApiKey = createBackendClient({ firebaseOptions: {}, persistence: inMemoryPersistence });

    expect(await clientWithoutApiKey.getBackup()).toEqual({ ok: false, error: { reason: "serverError" } });
  });
});

describe("while signed in", () => {
  beforeEach(async () => {
    await signInAs("first");
    requestedEndpoints = [];
  });

  it.each([
    ["a failed connection", "offline", throwNetworkError],
    ["a truncated response", "offline", () => new Response('{"result":{"us')],
    ["an HTTP 500", "serverError", () => new Response("", { status: 500 })],
    ["the 404 of an undeployed function", "serverError", () => new Response("Not found", { status: 404 })],
  ])("reports %s as %s", async (_description, reason, handleRequest) => {
    handlers.getBackup = handleRequest;

    expect(await client.getBackup()).toEqual({ ok: false, error: { reason } });
  });

  it("reports offline exactly 15 s after the call", async () => {
    const arrival = holdNextResponse("getBackup");
    const onResult = vi.fn();
    void client.getBackup().then(onResult);
    await arrival;

    await vi.advanceTimersByTimeAsync(14_999);
    expect(onResult).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith({ ok: false, error: { reason: "offline" } });
  });

  it("erases the stored session before Firebase can look up its user after a relaunch", async () => {
    await recreateClient();
    const arrival = holdNextResponse("accounts:lookup");

    void client.signOut();
    await arrival;

    expect(clearPersistence).toHaveBeenCalledOnce();
  });

  it("signs out without a request", async () => {
    await client.signOut();

    expect(auth.currentUser).toBeNull();
    expect(requestedEndpoints).toEqual([]);
  });

  it("keeps the persisted session across a relaunch", async () => {
    handlers.getBackup = () => Response.json({ result: null });

    await recreateClient();

    expect(await client.getBackup()).toEqual({ ok: true, data: null });
  });

  it("erases the persisted session when signOut is the first call of an offline launch", async () => {
    handlers["accounts:lookup"] = throwNetworkError;
    await recreateClient();

    await client.signOut();
    await recreateClient();

    expect(await client.getBackup()).toEqual({ ok: false, error: { reason: "signInRequired" } });
  });

  describe("after an HTTP 401", () => {
    beforeEach(() => {
      handlers.putBackup = () => new Response("", { status: 401 });
    });

    it("forces one token refresh before it requires a sign-in", async () => {
      expect(await client.putBackup(UPLOAD)).toEqual({ ok: false, error: { reason: "signInRequired" } });
      expect(requestedEndpoints).toEqual(["putBackup", "token", "putBackup"]);
    });

    it("reports offline when the token refresh cannot connect", async () => {
      handlers.token = throwNetworkError;

      expect(await client.putBackup(UPLOAD)).toEqual({ ok: false, error: { reason: "offline" } });
    });

    it("sends no upload when the token arrives after the deadline", async () => {
      const arrival = holdNextResponse("token");
      void client.putBackup(UPLOAD);
      const deliverToken = await arrival;

      await vi.advanceTimersByTimeAsync(15_000);
      await deliverToken();

      expect(requestedEndpoints).toEqual(["putBackup", "token"]);
    });
  });

  it.each([
    ["within the deadline", "second", () => vi.advanceTimersByTimeAsync(14_000)],
    ["after the deadline", "first", () => vi.advanceTimersByTimeAsync(15_000)],
    ["after a sign-out", undefined, () => client.signOut()],
    ["after a later sign-in", "third", () => signInAs("third")],
  ])("a sign-in that completes %s leaves the user id %s", async (_description, expectedUserId, runWhilePending) => {
    const arrival = holdNextResponse("accounts:lookup");
    void signInAs("second");
    const deliverResponse = await arrival;

    await runWhilePending();
    await deliverResponse();

    expect(auth.currentUser?.uid).toBe(expectedUserId);
  });
});

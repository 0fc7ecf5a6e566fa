import type { BackendClient, BackendError, SignedInUser } from "@two-skies/backend-client";
import { codeSchema, countUtf8Bytes, emailSchema, getUploadOutcome, LIMITS } from "@two-skies/core";
import { createFakeServer } from "./createFakeServer";

type MethodName = keyof BackendClient;

const createSuccess = (data = null) => ({ ok: true, data });
const createFailure = (reason: BackendError["reason"]) => ({ ok: false, error: { reason } });
const cloneJson = (value) => JSON.parse(JSON.stringify(value));

/** The backend client of one device. Pass `otherBackend.server` for a second device. */
export function createFakeBackend(server = createFakeServer()) {
  const backend = {
    server,
    /** The session that Firebase would persist. Null makes every authenticated call fail as an HTTP 401 does. */
    session: null as SignedInUser | null,
    calls: [] as MethodName[],
    /** A method listed here fails without reaching the server. */
    errors: {} as Partial<Record<MethodName, BackendError>>,
    /** The server handles a call at once, and its response arrives after this delay. */
    responseDelayMs: 0,
    /** The server handles each call, but the client reports a timeout. */
    dropsResponses: false,

    requestCode: defineMethod("requestCode", ({ email, purpose, language }) => {
      const address = emailSchema.safeParse(email).data;
      if (!address) return createFailure("invalidEmail");
      const code = String(123456 + server.sentEmails.length);
      server.sentEmails.push({ email: address, code, purpose: purpose ?? "signIn", language, isUsed: false });
      return createSuccess();
    }),

    signIn: defineMethod("signIn", ({ email, code }) => {
      const address = emailSchema.parse(email);
      if (!consumeCode(address, "signIn", code)) return createFailure("invalidCode");
      backend.session = { userId: server.findOrCreateUserId(address), email: address };
      return createSuccess(backend.session);
    }),

    signOut: defineMethod("signOut", () => {
      backend.session = null;
      return createSuccess();
    }),

    putBackup: defineMethod("putBackup", (upload, expectedUserId) => {
      const { schemaVersion, payload, updatedAt, deviceId } = upload;
      if (countUtf8Bytes(JSON.stringify(payload)) > LIMITS.backupPayloadBytes) return createFailure("payloadTooLarge");
      if (!isAuthenticated(expectedUserId)) return createFailure("signInRequired");

      const stored = server.backups.get(backend.session.email);
      const outcome = stored ? getUploadOutcome(stored, upload) : "accepted";
      if (outcome === "olderSchemaVersion") return createFailure(outcome);
      if (outcome === "conflict") return createSuccess({ conflict: true, updatedAt: stored.updatedAt });
      server.backups.set(backend.session.email, cloneJson({ schemaVersion, payload, updatedAt, deviceId }));
      return createSuccess({ conflict: false, updatedAt });
    }),

    getBackup: defineMethod("getBackup", (expectedUserId) => {
      if (!isAuthenticated(expectedUserId)) return createFailure("signInRequired");
      const stored = server.backups.get(backend.session.email);
      return createSuccess(stored ? cloneJson({ ...stored, userId: backend.session.userId }) : null);
    }),

    deleteAccount: defineMethod("deleteAccount", ({ code }) => {
      if (!isAuthenticated()) return createFailure("signInRequired");
      if (!consumeCode(backend.session.email, "deleteAccount", code)) return createFailure("invalidCode");
      server.deleteUser(backend.session.email);
      backend.session = null;
      return createSuccess();
    }),
  };

  function defineMethod(name: MethodName, handleCall) {
    return async (...parameters) => {
      const { errors, responseDelayMs, dropsResponses } = backend;
      backend.calls.push(name);
      const result = errors[name] ? { ok: false, error: errors[name] } : handleCall(...parameters);
      if (responseDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, responseDelayMs));
      return dropsResponses ? createFailure("offline") : result;
    };
  }

  function consumeCode(email: string, purpose: string, code: string) {
    const message = server.findLatestEmail(email);
    const isValid = message?.purpose === purpose && !message.isUsed && message.code === codeSchema.safeParse(code).data;
    if (isValid) message.isUsed = true;
    return isValid;
  }

  function isAuthenticated(expectedUserId = backend.session?.userId) {
    const { session } = backend;
    return session !== null && session.userId === expectedUserId && session.userId === server.findUserId(session.email);
  }

  return backend;
}

import { randomUUID } from "node:crypto";
import {
  createBackendClient,
  type BackendClient,
  type BackendResult,
  type SignedInUser,
} from "@two-skies/backend-client";
import { inMemoryPersistence } from "firebase/auth";
import { connectEmulators } from "./connectEmulators";
import { EMULATOR_FIREBASE_OPTIONS } from "./emulatorAddresses";
import { readLatestCode } from "./inboxClient";

/** Creates a client with its own session, like the app on one device. */
export function createEmulatorClient(appName: string = randomUUID()): BackendClient {
  return createBackendClient({
    firebaseOptions: EMULATOR_FIREBASE_OPTIONS,
    persistence: inMemoryPersistence,
    appName,
    onInitialized: connectEmulators,
  });
}

/** Limits are counted per address, so a unique address isolates a test from all others. */
export function createUniqueEmail(): string {
  return `parent-${randomUUID().slice(0, 8)}@example.com`;
}

export function unwrapResult<Data>(result: BackendResult<Data>): Data {
  if (!result.ok) throw new Error(`Expected a successful result, received reason ${result.error.reason}`);
  return result.data;
}

export async function signInWithEmailedCode(client: BackendClient, email: string): Promise<SignedInUser> {
  unwrapResult(await client.requestCode({ email }));
  return unwrapResult(await client.signIn({ email, code: await readLatestCode(email) }));
}

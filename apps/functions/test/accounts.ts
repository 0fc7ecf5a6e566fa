import { randomUUID } from "node:crypto";
import { getApp } from "firebase/app";
import { getAuth } from "firebase/auth";
import { createEmulatorClient, createUniqueEmail, signInWithEmailedCode } from "../dev/emulatorClient";

/** Signs a new client in. `auth` is the Firebase Auth instance behind `client`. */
export async function createSignedInAccount(email = createUniqueEmail()) {
  const appName = randomUUID();
  const client = createEmulatorClient(appName);
  const { userId } = await signInWithEmailedCode(client, email);
  const auth = getAuth(getApp(appName));
  return { client, email, userId, auth, idToken: await auth.currentUser?.getIdToken() };
}

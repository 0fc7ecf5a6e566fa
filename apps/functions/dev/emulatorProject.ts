import { copyFile, mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { buildFunctions } from "../scripts/buildFunctions";
import { EMULATOR_PORTS, LOOPBACK_HOST } from "./emulatorAddresses";
import { EMULATOR_PARAMS, EMULATOR_SECRETS } from "./emulatorSettings";

/** Separate from the directory that `firebase deploy` uploads, so that no dev setting can be deployed. */
export const EMULATOR_PROJECT_DIRECTORY = path.join(__dirname, "dist");
export const EMULATOR_LOG_PATH = path.join(EMULATOR_PROJECT_DIRECTORY, "emulators.log");

/** Only Auth and Functions, which the app calls, listen on `host`. The other emulators stay on loopback. */
export async function writeEmulatorProject(host: string): Promise<void> {
  await buildFunctions(path.join(EMULATOR_PROJECT_DIRECTORY, "functions"));
  await copyFile(path.join(__dirname, "../firestore.rules"), path.join(EMULATOR_PROJECT_DIRECTORY, "firestore.rules"));
  // Without these files the CLI prompts for each param and requests each secret from Secret Manager.
  await writeProjectFile("functions/.env.local", formatDotenv(EMULATOR_PARAMS));
  await writeProjectFile("functions/.secret.local", formatDotenv(EMULATOR_SECRETS));
  // The CLI downloads its message of the day unless its configuration has a recent one.
  await writeProjectFile("configstore/firebase-tools.json", JSON.stringify({ motd: { fetched: Date.now() } }));

  const { auth, functions, firestore, firestoreWebSocket, hub, logging, eventarc, tasks } = EMULATOR_PORTS;
  const firebaseConfig = {
    functions: { source: "functions" },
    firestore: { rules: "firestore.rules" },
    emulators: {
      auth: { host, port: auth },
      functions: { host, port: functions },
      firestore: { host: LOOPBACK_HOST, port: firestore, websocketPort: firestoreWebSocket },
      hub: { host: LOOPBACK_HOST, port: hub },
      logging: { host: LOOPBACK_HOST, port: logging },
      eventarc: { host: LOOPBACK_HOST, port: eventarc },
      tasks: { host: LOOPBACK_HOST, port: tasks },
      ui: { enabled: false },
    },
  };
  await writeProjectFile("firebase.json", JSON.stringify(firebaseConfig, null, 2));
}

async function writeProjectFile(relativePath: string, content: string): Promise<void> {
  const filePath = path.join(EMULATOR_PROJECT_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

function formatDotenv(values: Record<string, string | number | boolean>): string {
  return Object.entries(values)
    .map(([name, value]) => `${name}=${value}\n`)
    .join("");
}

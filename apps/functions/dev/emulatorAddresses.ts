// The app's dev entry imports this module, so it imports nothing from Node.

export const LOOPBACK_HOST = "127.0.0.1";

export const EMULATOR_PORTS = {
  auth: 9099,
  functions: 5001,
  firestore: 8080,
  firestoreWebSocket: 9150,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  inboxSmtp: 2525,
  inboxHttp: 2580,
} as const;

/** The emulators accept any API key, and never contact a real project for an id that starts with "demo-". */
export const EMULATOR_FIREBASE_OPTIONS = { projectId: "demo-two-skies", apiKey: "demo-api-key" } as const;

export function getCallableUrl(name: string, host: string = LOOPBACK_HOST): string {
  return `http://${host}:${EMULATOR_PORTS.functions}/${EMULATOR_FIREBASE_OPTIONS.projectId}/us-central1/${name}`;
}

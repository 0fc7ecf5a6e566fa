export { createBackendClient } from "./createBackendClient";
export type { FirebaseServices } from "./initializeFirebase";
export type * from "./types";

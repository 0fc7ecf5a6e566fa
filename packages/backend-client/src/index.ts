export { createBackendClient } from "./createBackendClient";
export type { BackendClientOptions, FirebaseServices } from "./initializeFirebase";
export type * from "./types";

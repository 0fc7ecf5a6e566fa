import { initializeApp, type FirebaseOptions } from "firebase/app";
import { initializeAuth, type Auth, type Persistence } from "firebase/auth";
import { getFunctions, type Functions } from "firebase/functions";

export type FirebaseServices = { auth: Auth; functions: Functions };

export type BackendClientOptions = {
  firebaseOptions: FirebaseOptions;
  persistence: Persistence;
  /** Erases what `persistence` holds. Firebase's own sign-out first looks up a stored user, which can take a minute. */
  clearPersistence?: () => Promise<void>;
  /** Clients in one process share their signed-in user unless each has its own Firebase app name. */
  appName?: string;
  /** Runs once, after Firebase is initialized and before its first request. */
  onInitialized?: (services: FirebaseServices) => void;
};

export function initializeFirebase(options: BackendClientOptions): FirebaseServices {
  const app = initializeApp(options.firebaseOptions, options.appName);
  const services = { auth: initializeAuth(app, { persistence: options.persistence }), functions: getFunctions(app) };
  options.onInitialized?.(services);
  return services;
}

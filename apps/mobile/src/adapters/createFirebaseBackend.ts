import AsyncStorage from "@react-native-async-storage/async-storage";
import { createBackendClient, type BackendClient } from "@two-skies/backend-client";
import { getReactNativePersistence } from "firebase/auth";
import { clearFirebaseStorage } from "./clearFirebaseStorage";

/** Returns null in a build without Firebase settings. */
export function createFirebaseBackend(): BackendClient | null {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  if (!apiKey || !projectId) return null;

  return createBackendClient({
    firebaseOptions: { apiKey, projectId },
    persistence: getReactNativePersistence(AsyncStorage),
    clearPersistence: clearFirebaseStorage,
  });
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import { createBackendClient, type BackendClient } from "@two-skies/backend-client";
import { browserLocalPersistence, getReactNativePersistence } from "firebase/auth";
import { Platform } from "react-native";
import { clearFirebaseStorage } from "@/adapters/clearFirebaseStorage";
import { connectEmulators } from "../../functions/dev/connectEmulators";
import { EMULATOR_FIREBASE_OPTIONS, LOOPBACK_HOST } from "../../functions/dev/emulatorAddresses";

export function createEmulatorBackend(): BackendClient {
  const host = process.env.EXPO_PUBLIC_EMULATOR_HOST || LOOPBACK_HOST;
  return createBackendClient({
    firebaseOptions: EMULATOR_FIREBASE_OPTIONS,
    persistence: Platform.OS === "web" ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
    clearPersistence: clearFirebaseStorage,
    onInitialized: (services) => connectEmulators(services, host),
  });
}

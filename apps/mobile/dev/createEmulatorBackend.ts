import AsyncStorage from "@react-native-async-storage/async-storage";
import { createBackendClient, type BackendClient } from "@two-skies/backend-client";
import { connectEmulators } from "@two-skies/functions/dev/connectEmulators";
import { EMULATOR_FIREBASE_OPTIONS, LOOPBACK_HOST } from "@two-skies/functions/dev/emulatorAddresses";
import { browserLocalPersistence, getReactNativePersistence } from "firebase/auth";
import { Platform } from "react-native";

export function createEmulatorBackend(): BackendClient {
  const host = process.env.EXPO_PUBLIC_EMULATOR_HOST || LOOPBACK_HOST;
  return createBackendClient({
    firebaseOptions: EMULATOR_FIREBASE_OPTIONS,
    persistence: Platform.OS === "web" ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
    onInitialized: (services) => connectEmulators(services, host),
  });
}

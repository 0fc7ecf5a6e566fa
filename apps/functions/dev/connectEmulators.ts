import type { FirebaseServices } from "@two-skies/backend-client";
import { connectAuthEmulator } from "firebase/auth";
import { connectFunctionsEmulator } from "firebase/functions";
import { EMULATOR_PORTS, LOOPBACK_HOST } from "./emulatorAddresses";

/** The `onInitialized` callback of a backend client that uses the emulators, in Node, a browser or on a phone. */
export function connectEmulators({ auth, functions }: FirebaseServices, host: string = LOOPBACK_HOST): void {
  connectAuthEmulator(auth, `http://${host}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(functions, host, EMULATOR_PORTS.functions);
}

import { initializeApp } from "firebase-admin/app";
import { EMULATOR_FIREBASE_OPTIONS, EMULATOR_PORTS, LOOPBACK_HOST } from "../dev/emulatorAddresses";
import { EMULATOR_SECRETS } from "../dev/emulatorSettings";

// Tests inspect and age the stored records through the Admin SDK, and need the secret to compute their ids.
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;
process.env.HMAC_SECRET = EMULATOR_SECRETS.HMAC_SECRET;

initializeApp({ projectId: EMULATOR_FIREBASE_OPTIONS.projectId });

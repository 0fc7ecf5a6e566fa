import { Platform } from "react-native";
import { createCommonServices } from "@/adapters/createCommonServices";
import type { Services } from "@/services/Services";
import { createEmulatorBackend } from "./createEmulatorBackend";
import { createHostNotifier } from "./createHostNotifier";
import { createSampleStorage } from "./sample-data/createSampleStorage";
import { withBrowserStandIns } from "./stand-ins/browserStandIns";
import { createShiftedClock } from "./stand-ins/createShiftedClock";

// scripts/start.ts sets these from its command-line options.
const sampleName = process.env.EXPO_PUBLIC_SAMPLE;
const startTime = process.env.EXPO_PUBLIC_START_TIME;

export async function createDevServices(): Promise<Services> {
  const commonServices = createCommonServices();
  const hostServices = Platform.OS === "web" ? withBrowserStandIns(commonServices) : commonServices;
  const clock = startTime ? createShiftedClock(hostServices.clock, new Date(startTime).getTime()) : hostServices.clock;

  return {
    ...hostServices,
    clock,
    storage: sampleName ? createSampleStorage(hostServices.storage, sampleName, clock) : hostServices.storage,
    notifier: await createHostNotifier(),
    backend: Platform.OS === "web" && location.search === "?without-backend" ? null : createEmulatorBackend(),
    // Errors already reach the console during development.
    crashReporter: { start: () => console.info("Crash reporting started"), stop() {}, captureError() {} },
  };
}

import { randomUUID } from "node:crypto";
import type { Services } from "@/services/Services";
import { STORAGE_KEY } from "@/storage/storageKey";
import { DEFAULT_LOCAL_TIME, DEFAULT_TIME_ZONE, getStoredJson, type Scenario } from "../scenario";
import { createFakeClock } from "./createFakeClock";
import { createFakeNotifier } from "./createFakeNotifier";
import { createFakeStorage } from "./createFakeStorage";
import {
  createFakeCrashReporter,
  createFakeHaptics,
  createFakeLifecycle,
  createFakeNetwork,
  createFakePrinter,
  createFakeSoundPlayer,
  createFakeSpeech,
} from "./recordingFakes";

export type FakeServicesOptions = Scenario & { timeZone?: string; services?: Partial<Services> };
export type FakeServices = ReturnType<typeof createFakeServices>;

/** One device. It imports nothing from React Native, so logic tests and screen tests share it. */
export function createFakeServices(options: FakeServicesOptions = {}) {
  const storage = createFakeStorage();
  const storedJson = getStoredJson(options);
  if (storedJson !== null) storage.values.set(STORAGE_KEY, storedJson);

  return {
    clock: createFakeClock(options.localTime ?? DEFAULT_LOCAL_TIME, options.timeZone ?? DEFAULT_TIME_ZONE),
    storage,
    random: { createId: () => randomUUID(), getFraction: () => 0 },
    getDeviceLocale: () => ({ languageTags: ["en-US"], firstDayOfWeek: 7, uses24HourClock: null }),
    lifecycle: createFakeLifecycle(),
    soundPlayer: createFakeSoundPlayer(),
    speech: createFakeSpeech(),
    haptics: createFakeHaptics(),
    notifier: createFakeNotifier("granted"),
    printer: createFakePrinter(),
    network: createFakeNetwork(),
    backend: null,
    crashReporter: createFakeCrashReporter(),
    ...options.services,
  };
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Services } from "@/services/Services";
import { appStateLifecycle } from "./appStateLifecycle";
import { createNetwork } from "./createNetwork";
import { createSoundPlayer } from "./createSoundPlayer";
import { createSpeechSynthesizer } from "./createSpeechSynthesizer";
import { cryptoRandom } from "./cryptoRandom";
import { expoHaptics } from "./expoHaptics";
import { expoPrinter } from "./expoPrinter";
import { getDeviceLocale } from "./getDeviceLocale";
import { NativeDateTimeInput } from "./NativeDateTimeInput";
import { systemClock } from "./systemClock";

/** The real adapters that take no settings and load on every host. Each entry point adds the rest. */
export function createCommonServices(): Omit<Services, "notifier" | "backend" | "crashReporter"> {
  return {
    clock: systemClock,
    storage: AsyncStorage,
    random: cryptoRandom,
    getDeviceLocale,
    lifecycle: appStateLifecycle,
    soundPlayer: createSoundPlayer(),
    speech: createSpeechSynthesizer(),
    haptics: expoHaptics,
    printer: expoPrinter,
    network: createNetwork(),
    DateTimeInput: NativeDateTimeInput,
  };
}

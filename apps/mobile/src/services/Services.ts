import type { BackendClient } from "@two-skies/backend-client";
import type { ComponentType } from "react";
import type { DateTimeInputProps } from "./DateTimeInputProps";
import type {
  Clock,
  CrashReporter,
  DeviceLocale,
  KeyValueStorage,
  Lifecycle,
  Network,
  Printer,
  RandomSource,
} from "./deviceServices";
import type { Haptics, SoundPlayer, SpeechSynthesizer } from "./feedbackServices";
import type { Notifier } from "./Notifier";

/** Everything that the app needs from the device and the network. An entry point supplies it. */
export type Services = {
  clock: Clock;
  storage: KeyValueStorage;
  random: RandomSource;
  getDeviceLocale: () => DeviceLocale;
  lifecycle: Lifecycle;
  soundPlayer: SoundPlayer;
  speech: SpeechSynthesizer;
  haptics: Haptics;
  notifier: Notifier;
  printer: Printer;
  network: Network;
  /** Null in a build without Firebase settings. */
  backend: BackendClient | null;
  crashReporter: CrashReporter;
  DateTimeInput: ComponentType<DateTimeInputProps>;
};

import { getCalendars } from "expo-localization";
import type { Clock } from "@/services/deviceServices";

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  // Hermes keeps the old zone in `Date` after the device's zone changes: https://github.com/facebook/hermes/issues/1751
  getTimeZone: () => getCalendars()[0].timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
};

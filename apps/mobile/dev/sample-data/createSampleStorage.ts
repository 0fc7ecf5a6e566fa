import { EMPTY_DEVICE_STATE, serializeStoredData, toLocalDateTime } from "@two-skies/core";
import type { Clock, KeyValueStorage } from "@/services/deviceServices";
import { createSampleData } from "./createSampleData";
import { getSampleDayCount } from "./sampleSizes";

/** Keeps each sample under its own key, so that it never replaces data entered by hand. */
export function createSampleStorage(storage: KeyValueStorage, sampleName: string, clock: Clock): KeyValueStorage {
  function serializeSample(): string {
    const today = toLocalDateTime(clock.getEpochMs(), clock.getTimeZone()).date;
    const calendar = createSampleData({ today, dayCount: getSampleDayCount(sampleName) });
    return serializeStoredData({ calendar, device: EMPTY_DEVICE_STATE });
  }

  return {
    getItem: async (key) => (await storage.getItem(`${sampleName}/${key}`)) ?? serializeSample(),
    setItem: (key, value) => storage.setItem(`${sampleName}/${key}`, value),
  };
}

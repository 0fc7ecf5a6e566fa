import {
  EMPTY_CALENDAR_DATA,
  EMPTY_DEVICE_STATE,
  serializeStoredData,
  type CalendarData,
  type DeviceState,
  type Profile,
} from "@two-skies/core";
import { createPattern, parseCycle } from "@two-skies/core/test";

/** A Friday. With the default pattern the child arrived at home A at 17:00 and has 3 sleeps until home B. */
export const DEFAULT_LOCAL_TIME = "2027-01-15T18:00";
export const DEFAULT_TIME_ZONE = "America/New_York";

/** What the device holds at launch. By default it is the family of `createCalendarData`. */
export type Scenario = {
  localTime?: string;
  calendar?: Partial<CalendarData>;
  device?: Partial<DeviceState>;
  /** The raw stored value, in place of `calendar` and `device`. Null is a fresh install. */
  storedJson?: string | null;
};

export function createProfile(fields: Partial<Profile> = {}): Profile {
  return {
    id: "profile-1",
    childName: "Mia",
    homeAName: "Mom's house",
    homeBName: "Dad's house",
    backgroundId: "clouds",
    muted: false,
    createdAt: "2026-12-28T12:00:00.000Z",
    ...fields,
  };
}

/** Names of the maximum length. */
export const LONG_NAMES = {
  childName: "Maximiliana-Wilhelma",
  homeAName: "Mommy and Grandma Jo",
  homeBName: "Papa Wolfgang's home",
};

/** 2-2-3 from Monday 2026-12-28. The nights from Monday 2027-01-11 are AABBAAA BBAABBB. */
export function createCalendarData(fields: Partial<CalendarData> = {}): CalendarData {
  const pattern = createPattern({ kind: "p223", cycle: parseCycle("AABBAAABBAABBB"), startDate: "2026-12-28" });
  return { ...EMPTY_CALENDAR_DATA, profile: createProfile(), patterns: [pattern], ...fields };
}

export function getStoredJson({ calendar, device, storedJson }: Scenario) {
  if (storedJson !== undefined) return storedJson;
  return serializeStoredData({ calendar: createCalendarData(calendar), device: { ...EMPTY_DEVICE_STATE, ...device } });
}

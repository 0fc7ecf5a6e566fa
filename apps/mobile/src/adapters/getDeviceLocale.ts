import { listWeekdays } from "@two-skies/core";
import { getCalendars, getLocales, Weekday } from "expo-localization";
import type { DeviceLocale } from "@/services/deviceServices";

export function getDeviceLocale(): DeviceLocale {
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  const indexFromSunday = (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    firstDayOfWeek: listWeekdays(7)[indexFromSunday] ?? 1,
    uses24HourClock: uses24hourClock,
  };
}

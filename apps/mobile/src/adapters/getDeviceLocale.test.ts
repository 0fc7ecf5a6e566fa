import { getCalendars } from "expo-localization";
import { expect, it, vi } from "vitest";
import { getDeviceLocale } from "./getDeviceLocale";

vi.mock("expo-localization", () => ({
  Weekday: { SUNDAY: 1, MONDAY: 2 },
  getLocales: () => [],
  getCalendars: vi.fn(),
}));

it.each([
  ["Sunday", 1, 7],
  ["Monday", 2, 1],
  ["Saturday", 7, 6],
])("converts a week that starts on %s to its ISO weekday", (_name, firstWeekday, expected) => {
  vi.mocked(getCalendars).mockReturnValue([{ firstWeekday, uses24hourClock: null }]);

  expect(getDeviceLocale().firstDayOfWeek).toBe(expected);
});

import { toEpochMs } from "@two-skies/core";

/** Advances with the test runner's fake timers. A local time is written "2027-01-15T09:00". */
export function createFakeClock(localTime: string, timeZone: string) {
  let offsetMs = 0;
  const clock = {
    timeZone,
    getEpochMs: () => Date.now() + offsetMs,
    getTimeZone: () => clock.timeZone,
    setLocalTime(value: string) {
      offsetMs = toEpochMs({ date: value.slice(0, 10), time: value.slice(11) }, clock.timeZone) - Date.now();
    },
  };
  clock.setLocalTime(localTime);
  return clock;
}

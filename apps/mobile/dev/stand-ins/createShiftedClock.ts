import type { Clock } from "@/services/deviceServices";

/** Starts at `startEpochMs` and runs at the speed of `clock`. */
export function createShiftedClock(clock: Clock, startEpochMs: number): Clock {
  const offsetMs = startEpochMs - clock.getEpochMs();
  return { ...clock, getEpochMs: () => clock.getEpochMs() + offsetMs };
}

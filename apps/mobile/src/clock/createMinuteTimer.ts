import type { Clock } from "@/services/deviceServices";

const MINUTE_MS = 60_000;

type MinuteTimer = { restart: () => void; stop: () => void };

/** After `restart`, calls `onTick` at once and then at the start of each minute. */
export function createMinuteTimer(clock: Clock, onTick: () => void): MinuteTimer {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    clearTimeout(timeoutId);
  }

  function restart(): void {
    stop();
    timeoutId = setTimeout(restart, MINUTE_MS - (clock.getEpochMs() % MINUTE_MS));
    onTick();
  }

  return { restart, stop };
}

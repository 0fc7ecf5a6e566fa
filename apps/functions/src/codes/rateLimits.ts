import { createHttpsError } from "../callable/createHttpsError";

export const HOUR_MS = 3_600_000;

/** At most `maxCount` events in any period of `windowMs`. */
export type RateLimit = { maxCount: number; windowMs: number };

export const ADDRESS_SEND_LIMIT: RateLimit = { maxCount: 5, windowMs: HOUR_MS };
export const ADDRESS_FAILURE_LIMIT: RateLimit = { maxCount: 15, windowMs: 24 * HOUR_MS };

/** Returns the time from which `limit` allows another event. `eventTimesMs` is ascending. */
export function getNextAllowedTimeMs(limit: RateLimit, eventTimesMs: number[]): number {
  const oldestCountedTimeMs = eventTimesMs.at(-limit.maxCount);
  return oldestCountedTimeMs === undefined ? 0 : oldestCountedTimeMs + limit.windowMs;
}

/** Also drops the times that are outside the window of `limit`. */
export function appendEventTime(limit: RateLimit, eventTimesMs: number[], nowMs: number): number[] {
  return [...eventTimesMs.filter((timeMs) => timeMs > nowMs - limit.windowMs), nowMs];
}

export function assertNotRateLimited(nextAllowedTimeMs: number, nowMs: number): void {
  if (nextAllowedTimeMs <= nowMs) return;

  const retryAfterSeconds = Math.ceil((nextAllowedTimeMs - nowMs) / 1000);
  throw createHttpsError("rateLimited", `Rate limit reached; retry after ${retryAfterSeconds} s`, {
    retryAfterSeconds,
  });
}

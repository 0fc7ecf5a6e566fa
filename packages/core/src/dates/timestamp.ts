import type { Timestamp } from "../schemas/primitives";

export function toTimestamp(epochMs: number): Timestamp {
  return new Date(epochMs).toISOString();
}

/** The current time, or 1 ms after the latest of `earlierTimestamps` if the clock has not passed it. */
export function getNextTimestamp(epochMs: number, earlierTimestamps: Timestamp[]): Timestamp {
  return toTimestamp(Math.max(epochMs, ...earlierTimestamps.map((timestamp) => Date.parse(timestamp) + 1)));
}

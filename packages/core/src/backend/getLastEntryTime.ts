import { toTimestamp } from "../dates/timestamp";
import type { CalendarData } from "../schemas/calendarData";
import type { Timestamp } from "../schemas/primitives";

/** The time of the calendar's newest record, which dates a copy that has never been backed up. */
export function getLastEntryTime(calendar: CalendarData): Timestamp {
  const { patterns, overrides, holidayRules, events, moodEntries, stickers } = calendar;
  const timestamps = [
    ...[...patterns, ...overrides, ...holidayRules, ...events].map(({ updatedAt }) => updatedAt),
    ...moodEntries.map(({ loggedAt }) => loggedAt),
    ...stickers.earnedStickers.map(({ earnedAt }) => earnedAt),
  ];
  return toTimestamp(timestamps.reduce((latestMs, timestamp) => Math.max(latestMs, Date.parse(timestamp)), 0));
}

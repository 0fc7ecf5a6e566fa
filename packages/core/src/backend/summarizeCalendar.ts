import { toTimestamp } from "../dates/timestamp";
import type { CalendarData } from "../schemas/calendarData";
import type { Timestamp } from "../schemas/primitives";

export type CalendarSummary = {
  eventCount: number;
  overrideCount: number;
  stickerCount: number;
  /** The time of the newest record. A deletion leaves no record, so it does not count. */
  lastEntryAt: Timestamp;
};

/** What a parent needs to tell two copies of a calendar apart. */
export function summarizeCalendar(calendar: CalendarData): CalendarSummary {
  const { patterns, overrides, holidayRules, events, moodEntries, stickers } = calendar;
  const timestamps = [
    ...[...patterns, ...overrides, ...holidayRules, ...events].map(({ updatedAt }) => updatedAt),
    ...moodEntries.map(({ loggedAt }) => loggedAt),
    ...stickers.earnedStickers.map(({ earnedAt }) => earnedAt),
  ];
  return {
    eventCount: events.length,
    overrideCount: overrides.length,
    stickerCount: stickers.earnedStickers.length,
    lastEntryAt: toTimestamp(timestamps.reduce((latestMs, timestamp) => Math.max(latestMs, Date.parse(timestamp)), 0)),
  };
}

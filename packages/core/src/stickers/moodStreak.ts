import { addDays } from "../dates/isoDate";
import { getScheduleDay } from "../schedule/scheduleDays";
import type { MoodEntry } from "../schemas/mood";
import type { Home, IsoDate } from "../schemas/primitives";
import type { Schedule } from "../schemas/schedule";
import { findLastIndexOnOrBefore } from "./dailyRecords";
import { STICKER_PACKS } from "./stickerPacks";

const MAX_STREAK_LENGTH = Math.max(...STICKER_PACKS.map((pack) => pack.unlockStreak));

type StreakContext = { today: IsoDate; schedule: Schedule; deviceHome: Home | null };

/**
 * The entries of the current streak, oldest first, and at most as many as the last pack needs. Entries after `today`
 * are ignored, and `today` itself breaks nothing, because its mood can still be logged.
 */
export function listStreakEntries(moodEntries: MoodEntry[], context: StreakContext): MoodEntry[] {
  const endIndex = findLastIndexOnOrBefore(moodEntries, context.today) + 1;
  const recentEntries = moodEntries.slice(Math.max(endIndex - MAX_STREAK_LENGTH, 0), endIndex);
  const streakEntries: MoodEntry[] = [];
  for (const entry of recentEntries.reverse()) {
    if (hasMissedDayBetween(entry.date, streakEntries[0]?.date ?? context.today, context)) break;
    streakEntries.unshift(entry);
  }
  return streakEntries;
}

/** Both ends are exclusive. */
function hasMissedDayBetween(earlierDate: IsoDate, laterDate: IsoDate, context: StreakContext): boolean {
  for (let date = addDays(earlierDate, 1); date < laterDate; date = addDays(date, 1)) {
    if (hasDeviceAllDay(date, context)) return true;
  }
  return false;
}

function hasDeviceAllDay(date: IsoDate, { schedule, deviceHome }: StreakContext): boolean {
  if (deviceHome === null) return true;
  const { home, switchTime } = getScheduleDay(schedule, date);
  return home === deviceHome && switchTime === null;
}

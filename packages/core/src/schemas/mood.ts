import { createDailyRecordsSchema, isTimestamp } from "./dailyRecords";
import type { IsoDate, Timestamp } from "./primitives";

export const MOODS = ["great", "happy", "okay", "sad", "angry"] as const;
export type Mood = (typeof MOODS)[number];

const MOOD_SET = new Set<unknown>(MOODS);

export type MoodEntry = { date: IsoDate; mood: Mood; loggedAt: Timestamp };

export const moodEntriesSchema = createDailyRecordsSchema<MoodEntry>(
  ({ mood, loggedAt }) => MOOD_SET.has(mood) && isTimestamp(loggedAt),
);

import { z } from "zod";
import { isoDateSchema, timestampSchema } from "./primitives";

export const MOODS = ["great", "happy", "okay", "sad", "angry"] as const;
export type Mood = (typeof MOODS)[number];

export const moodEntrySchema = z.object({ date: isoDateSchema, mood: z.enum(MOODS), loggedAt: timestampSchema });
export type MoodEntry = z.infer<typeof moodEntrySchema>;

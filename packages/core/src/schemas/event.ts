import { z } from "zod";
import { idSchema, isoDateSchema, timeOfDaySchema, timestampSchema } from "./primitives";
import { createTextSchema } from "./textFields";

export const EVENT_ICON_IDS = [
  "school",
  "birthday",
  "sport",
  "doctor",
  "call",
  "dinner",
  "trip",
  "swim",
  "music",
  "dance",
  "art",
  "dentist",
  "party",
  "playground",
  "movie",
  "library",
  "haircut",
  "camping",
] as const;
export type EventIconId = (typeof EVENT_ICON_IDS)[number];

export const RECURRENCE_FREQUENCIES = ["weekly", "biweekly", "yearly"] as const;
export type RecurrenceFrequency = (typeof RECURRENCE_FREQUENCIES)[number];

export const calendarEventSchema = z.object({
  id: idSchema,
  title: createTextSchema("eventTitle"),
  /** The first occurrence. */
  date: isoDateSchema,
  time: timeOfDaySchema.optional(),
  icon: z.enum(EVENT_ICON_IDS).optional(),
  remindMinutesBefore: z.int().min(0).optional(),
  recurrence: z
    .object({
      frequency: z.enum(RECURRENCE_FREQUENCIES),
      /** Inclusive. */
      endDate: isoDateSchema.optional(),
      skippedDates: z.array(isoDateSchema),
    })
    .optional(),
  updatedAt: timestampSchema,
});
export type CalendarEvent = z.infer<typeof calendarEventSchema>;

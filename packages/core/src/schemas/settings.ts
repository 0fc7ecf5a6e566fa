import { z } from "zod";
import { homeSchema, isoWeekdaySchema, timeOfDaySchema } from "./primitives";

export const LANGUAGES = ["en", "es", "fr", "de"] as const;
export type Language = (typeof LANGUAGES)[number];

export const settingsSchema = z.object({
  switchReminderOn: z.boolean(),
  switchReminderTime: timeOfDaySchema,
  /** Null follows the device. */
  firstDayOfWeek: isoWeekdaySchema.nullable(),
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable(),
  /** The home in which the device stays. Null when it travels with the child. */
  deviceHome: homeSchema.nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

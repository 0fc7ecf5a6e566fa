import { z } from "zod";
import { calendarEventSchema } from "./event";
import { moodEntriesSchema } from "./mood";
import { packingListSchema } from "./packing";
import { profileSchema } from "./profile";
import { holidayRuleSchema, overrideSchema, patternSchema } from "./schedule";
import { settingsSchema } from "./settings";
import { stickerCollectionSchema } from "./stickerCollection";

/** Every record of the family. This is also the backup payload. */
export const calendarDataSchema = z
  .object({
    /** Null until setup saves the first pattern. */
    profile: profileSchema.nullable(),
    patterns: z.array(patternSchema),
    overrides: z.array(overrideSchema),
    holidayRules: z.array(holidayRuleSchema),
    events: z.array(calendarEventSchema),
    moodEntries: moodEntriesSchema,
    stickers: stickerCollectionSchema,
    packing: packingListSchema,
    settings: settingsSchema,
  })
  .refine(({ profile, patterns }) => (profile === null) === (patterns.length === 0), {
    error: "profile must be null exactly when patterns is empty",
  });
export type CalendarData = z.infer<typeof calendarDataSchema>;

export const EMPTY_CALENDAR_DATA: CalendarData = {
  profile: null,
  patterns: [],
  overrides: [],
  holidayRules: [],
  events: [],
  moodEntries: [],
  stickers: { checkIns: [], earnedStickers: [], unlockedPackIds: ["forest"] },
  packing: { items: [], switchDate: null, checkedItemIds: [] },
  settings: {
    switchReminderOn: true,
    switchReminderTime: "19:00",
    firstDayOfWeek: null,
    language: null,
    deviceHome: null,
  },
};

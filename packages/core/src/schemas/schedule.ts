import { z } from "zod";
import { LIMITS } from "../limits";
import { patternPresetSchema } from "./patternPreset";
import { homeSchema, idSchema, isoDateSchema, isoWeekdaySchema, timeOfDaySchema, timestampSchema } from "./primitives";
import { createTextSchema } from "./textFields";

const patternFields = {
  id: idSchema,
  startDate: isoDateSchema,
  switchTime: timeOfDaySchema,
  /** Replaces `switchTime` for switches on the listed weekdays. */
  weekdaySwitchTimes: z.array(z.object({ weekday: isoWeekdaySchema, time: timeOfDaySchema })).optional(),
  /** Names the pattern and restores the editor. The home of a night never depends on it. */
  preset: patternPresetSchema.optional(),
  updatedAt: timestampSchema,
};

const weekCycleSchema = z.array(homeSchema).length(7);

export const patternSchema = z.discriminatedUnion("kind", [
  z.object({
    ...patternFields,
    kind: z.enum(["alternating_weeks", "p223", "p2255", "custom"]),
    cycle: z.array(homeSchema).min(1).max(LIMITS.cycleDays),
  }),
  z.object({
    ...patternFields,
    kind: z.literal("monthly_weekends"),
    weekendHome: homeSchema,
    anchorWeekday: z.literal([5, 6]),
    weekendOrdinals: z.array(z.int().min(1).max(5)),
    weekendWeekdays: z.array(isoWeekdaySchema),
    recurringWeekdays: z.array(isoWeekdaySchema),
  }),
  z.object({
    ...patternFields,
    kind: z.literal("week_parity"),
    evenWeekCycle: weekCycleSchema,
    oddWeekCycle: weekCycleSchema,
    startOffsetDays: z.int().min(-6).max(6),
  }),
]);
export type Pattern = z.infer<typeof patternSchema>;

const switchTimeFields = {
  /** Time of the switch on the day of the first night. */
  startTime: timeOfDaySchema.optional(),
  /** Time of the switch on the day after the last night. */
  endTime: timeOfDaySchema.optional(),
};

export const overrideSchema = z.object({
  id: idSchema,
  /** The first night. */
  startDate: isoDateSchema,
  /** The last night. */
  endDate: isoDateSchema,
  home: homeSchema,
  label: createTextSchema("overrideLabel"),
  ...switchTimeFields,
  updatedAt: timestampSchema,
});
export type Override = z.infer<typeof overrideSchema>;

const monthSchema = z.int().min(1).max(12);
const monthDayFields = { month: monthSchema, day: z.int().min(1).max(31) };

const holidayAnchorSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("fixed_date"), ...monthDayFields }),
  z.object({
    kind: z.literal("nth_weekday"),
    month: monthSchema,
    weekday: isoWeekdaySchema,
    ordinal: z.literal([1, 2, 3, 4, -1]),
  }),
  z.object({ kind: z.literal("easter"), calendar: z.enum(["western", "orthodox"]) }),
]);
export type HolidayAnchor = z.infer<typeof holidayAnchorSchema>;

export const holidayRuleSchema = z.object({
  id: idSchema,
  label: createTextSchema("holidayLabel"),
  /** An occurrence that starts before this date does not apply. */
  effectiveDate: isoDateSchema,
  anchor: holidayAnchorSchema,
  /** The first night, relative to the anchor. */
  startOffsetDays: z.int(),
  nightCount: z.int().min(1).max(LIMITS.overrideNights),
  /** Ends a yearly date range on this date, also in a year in which February 29 adds or removes a night. */
  lastNight: z.object(monthDayFields).optional(),
  /** Chosen by the anchor's year. Null leaves that year to the pattern. */
  evenYearHome: homeSchema.nullable(),
  oddYearHome: homeSchema.nullable(),
  ...switchTimeFields,
  updatedAt: timestampSchema,
});
export type HolidayRule = z.infer<typeof holidayRuleSchema>;

export type Schedule = { patterns: Pattern[]; overrides: Override[]; holidayRules: HolidayRule[] };

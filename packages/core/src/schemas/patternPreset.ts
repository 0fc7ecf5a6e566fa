import { z } from "zod";
import { LIMITS } from "../limits";
import { homeSchema, isoDateSchema, isoWeekdaySchema } from "./primitives";

export const PRESET_GROUPS = {
  basic: ["alternating_weeks", "p223", "p2255", "custom"],
  weekends: ["alternate_weekends", "every_weekend", "monthly_weekends"],
  weekParity: ["parity_weeks", "parity_weekends", "parity_custom"],
  cycles: ["p3443", "p43", "two_weeks"],
  shifts: ["shift_24_48", "shift_48_96", "shift_kelly", "shift_4_4", "shift_pitman", "shift_dupont", "shift_custom"],
} as const;
export type PresetGroup = keyof typeof PRESET_GROUPS;

export const PRESET_IDS = Object.values(PRESET_GROUPS).flat();
export type PresetId = (typeof PRESET_IDS)[number];

export const WEEK_PARITIES = ["even", "odd"] as const;

/** The days on duty and the days off together fit in one cycle. */
export const MAX_SHIFT_DAY_COUNT = LIMITS.cycleDays / 2;
const shiftDayCountSchema = z.int().min(1).max(MAX_SHIFT_DAY_COUNT);

/** The editor choices that generated a pattern. Each preset reads only the fields that it needs. */
export const patternPresetSchema = z.object({
  presetId: z.enum(PRESET_IDS),
  /** A date on which the preset's cycle is at index 0. */
  anchorDate: isoDateSchema,
  /** The home at index 0 of a cycle, the home of even weeks, or the home that works the shifts. */
  home: homeSchema,
  weekendHome: homeSchema,
  weekendWeekdays: z.array(isoWeekdaySchema),
  recurringWeekdays: z.array(isoWeekdaySchema),
  weekendParity: z.enum(WEEK_PARITIES),
  onDayCount: shiftDayCountSchema,
  offDayCount: shiftDayCountSchema,
});
export type PatternPreset = z.infer<typeof patternPresetSchema>;

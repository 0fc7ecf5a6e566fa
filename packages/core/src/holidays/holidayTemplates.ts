import type { HolidayTiming } from "../schedule/holidayOccurrences";
import type { HolidayAnchor } from "../schemas/schedule";

const MONDAY = 1;
const THURSDAY = 4;
const SUNDAY = 7;

export function createOneNightTiming(anchor: HolidayAnchor): HolidayTiming {
  return { anchor, startOffsetDays: 0, nightCount: 1 };
}

/** Court orders differ in the nights around a holiday, so a template holds only those of the holiday itself. */
export const HOLIDAY_TEMPLATES = {
  christmasEveAndDay: { ...createOneNightTiming({ kind: "fixed_date", month: 12, day: 24 }), nightCount: 2 },
  christmasEve: createOneNightTiming({ kind: "fixed_date", month: 12, day: 24 }),
  christmasDay: createOneNightTiming({ kind: "fixed_date", month: 12, day: 25 }),
  newYear: createOneNightTiming({ kind: "fixed_date", month: 12, day: 31 }),
  thanksgivingUs: createOneNightTiming({ kind: "nth_weekday", month: 11, weekday: THURSDAY, ordinal: 4 }),
  thanksgivingCanada: createOneNightTiming({ kind: "nth_weekday", month: 10, weekday: MONDAY, ordinal: 2 }),
  easterWestern: createOneNightTiming({ kind: "easter", calendar: "western" }),
  easterOrthodox: createOneNightTiming({ kind: "easter", calendar: "orthodox" }),
  july4: createOneNightTiming({ kind: "fixed_date", month: 7, day: 4 }),
  halloween: createOneNightTiming({ kind: "fixed_date", month: 10, day: 31 }),
  mothersDayUs: createOneNightTiming({ kind: "nth_weekday", month: 5, weekday: SUNDAY, ordinal: 2 }),
  mothersDayUk: { ...createOneNightTiming({ kind: "easter", calendar: "western" }), startOffsetDays: -21 },
  fathersDay: createOneNightTiming({ kind: "nth_weekday", month: 6, weekday: SUNDAY, ordinal: 3 }),
  martinLutherKingDay: createOneNightTiming({ kind: "nth_weekday", month: 1, weekday: MONDAY, ordinal: 3 }),
  presidentsDay: createOneNightTiming({ kind: "nth_weekday", month: 2, weekday: MONDAY, ordinal: 3 }),
  memorialDay: createOneNightTiming({ kind: "nth_weekday", month: 5, weekday: MONDAY, ordinal: -1 }),
  laborDay: createOneNightTiming({ kind: "nth_weekday", month: 9, weekday: MONDAY, ordinal: 1 }),
  columbusDay: createOneNightTiming({ kind: "nth_weekday", month: 10, weekday: MONDAY, ordinal: 2 }),
} satisfies Record<string, HolidayTiming>;

export type HolidayTemplateId = keyof typeof HOLIDAY_TEMPLATES;

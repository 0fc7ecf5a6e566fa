import type { CalendarEvent, HolidayRule, Home, Override, Pattern, Schedule } from "../src";

export * from "./stickerBuilders";

const updatedAt = "2027-01-01T00:00:00.000Z";

export const parseCycle = (letters: string) => [...letters] as Home[];

/** Alternating weeks from Monday 2027-01-04, home A first. */
export function createPattern(fields: Partial<Pattern> = {}) {
  return {
    id: "pattern-1",
    kind: "alternating_weeks",
    cycle: parseCycle("AAAAAAABBBBBBB"),
    startDate: "2027-01-04",
    switchTime: "17:00",
    updatedAt,
    ...fields,
  } as Pattern;
}

export function createSchedule(fields: Partial<Schedule> = {}): Schedule {
  return { patterns: [createPattern()], overrides: [], holidayRules: [], ...fields };
}

export function createOverride(fields: Partial<Override> = {}): Override {
  return {
    id: "override-1",
    startDate: "2027-01-09",
    endDate: "2027-01-10",
    home: "B",
    label: "Ski weekend",
    updatedAt,
    ...fields,
  };
}

export function createHolidayRule(fields: Partial<HolidayRule> = {}): HolidayRule {
  return {
    id: "holiday-1",
    label: "Christmas",
    effectiveDate: "2020-01-01",
    anchor: { kind: "fixed_date", month: 12, day: 25 },
    startOffsetDays: 0,
    nightCount: 1,
    evenYearHome: "B",
    oddYearHome: "B",
    updatedAt,
    ...fields,
  };
}

export function createEvent(fields: Partial<CalendarEvent> = {}): CalendarEvent {
  return { id: "event-1", title: "Swim lesson", date: "2027-01-15", updatedAt, ...fields };
}

import { addDays, getDateParts } from "../dates/isoDate";
import { listChangedNights } from "../overrides/changedNights";
import { countNights } from "../overrides/nightRange";
import { listHolidayOccurrences, type HomeDateRange } from "../schedule/holidayOccurrences";
import { listScheduleDays } from "../schedule/scheduleDays";
import type { IsoDate } from "../schemas/primitives";
import type { HolidayRule, Schedule } from "../schemas/schedule";
import { buildHolidayRule } from "./buildHolidayRule";
import type { HolidayDraft } from "./holidayDraft";
import { listNextHolidayOccurrences } from "./upcomingHolidays";

const PREVIEW_OCCURRENCE_COUNT = 3;

export type HolidayPreviewOccurrence = HomeDateRange & {
  /** The year that decides between even and odd. */
  anchorYear: number;
  /** The nights that an exception of higher precedence gives to the other home. */
  overriddenNightCount: number;
};

/** The nights before today whose home changes. */
export type PastChange = { nightCount: number; firstDate: IsoDate };

type HolidayPreview = {
  occurrences: HolidayPreviewOccurrence[];
  pastChange: PastChange | null;
};

/** What saving `draft` would do. Its nights must pass `validateNightRange`. */
export function previewHoliday(schedule: Schedule, draft: HolidayDraft, today: IsoDate): HolidayPreview {
  // Any `epochMs` gives the same order of precedence.
  const rule = buildHolidayRule(schedule.holidayRules, draft, today, 0);
  const savedSchedule = { ...schedule, holidayRules: [...listOtherRules(schedule, rule.id), rule] };
  const occurrences = listNextHolidayOccurrences(rule, today, PREVIEW_OCCURRENCE_COUNT).map((occurrence) => {
    const days = listScheduleDays(savedSchedule, occurrence.startDate, countNights(occurrence));
    return {
      ...occurrence,
      anchorYear: getDateParts(addDays(occurrence.startDate, -rule.startOffsetDays)).year,
      overriddenNightCount: days.filter(({ home }) => home !== occurrence.home).length,
    };
  });
  return { occurrences, pastChange: findPastChange(schedule, savedSchedule, rule.id, today) };
}

/** What deleting the rule with `ruleId` would do to the nights before `today`. */
export function previewHolidayDeletion(schedule: Schedule, ruleId: string, today: IsoDate): PastChange | null {
  return findPastChange(schedule, { ...schedule, holidayRules: listOtherRules(schedule, ruleId) }, ruleId, today);
}

function listOtherRules(schedule: Schedule, ruleId: string): HolidayRule[] {
  return schedule.holidayRules.filter(({ id }) => id !== ruleId);
}

function findPastChange(before: Schedule, after: Schedule, ruleId: string, today: IsoDate): PastChange | null {
  const occurrences = [...before.holidayRules, ...after.holidayRules]
    .filter(({ id }) => id === ruleId)
    .flatMap((rule) => listHolidayOccurrences(rule, { startDate: rule.effectiveDate, endDate: today }));
  const pastNights = listChangedNights(before, after, occurrences).filter(({ date }) => date < today);
  return pastNights[0] ? { nightCount: pastNights.length, firstDate: pastNights[0].date } : null;
}

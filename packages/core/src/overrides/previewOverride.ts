import { clampDate, type DateRange } from "../dates/dateRange";
import type { HomeDateRange } from "../schedule/holidayOccurrences";
import { listScheduleExceptions } from "../schedule/scheduleExceptions";
import type { Override, Schedule } from "../schemas/schedule";
import { listChangedNights, mergeNights } from "./changedNights";
import { buildOverride, type OverrideDraft } from "./overrideDraft";

/** The nights that the draft shares with another override or with a holiday. */
export type OverrideOverlap = DateRange & { label: string; isReplacedByDraft: boolean };

type OverridePreview = {
  savedSchedule: Schedule;
  changedNightCount: number;
  /** Includes the nights that an edit removes from the override. */
  changedRanges: HomeDateRange[];
  overlaps: OverrideOverlap[];
};

/** What saving `draft` would do. Its nights must pass `validateNightRange`. */
export function previewOverride(schedule: Schedule, draft: OverrideDraft): OverridePreview {
  // Any `epochMs` gives the same order of precedence.
  const override = buildOverride(schedule, draft, 0);
  const savedSchedule = {
    ...schedule,
    overrides: [...schedule.overrides.filter(({ id }) => id !== draft.id), override],
  };
  const storedRanges = schedule.overrides.filter(({ id }) => id === draft.id);
  const changedNights = listChangedNights(schedule, savedSchedule, [...storedRanges, override]);
  return {
    savedSchedule,
    changedNightCount: changedNights.length,
    changedRanges: mergeNights(changedNights),
    overlaps: listOverlaps(savedSchedule, override),
  };
}

function listOverlaps(schedule: Schedule, override: Override): OverrideOverlap[] {
  const exceptions = listScheduleExceptions(schedule, override);
  const overrideIndex = exceptions.indexOf(override);
  return exceptions
    .map(({ label, startDate, endDate }, index) => ({
      label,
      startDate: clampDate(startDate, override),
      endDate: clampDate(endDate, override),
      isReplacedByDraft: index > overrideIndex,
    }))
    .filter((_, index) => index !== overrideIndex);
}

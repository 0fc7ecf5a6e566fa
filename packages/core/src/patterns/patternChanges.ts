import { isDateInRange } from "../dates/dateRange";
import { addDays } from "../dates/isoDate";
import { LIMITS } from "../limits";
import { getPatternForDate } from "../schedule/patternHome";
import type { IsoDate, Timestamp } from "../schemas/primitives";
import type { Pattern } from "../schemas/schedule";
import { buildPattern } from "./buildPattern";
import type { PatternDraft } from "./patternDraft";
import { getPatternPeriod, getPatternStatus, sortPatterns } from "./patternPeriods";
import { movePatternStart } from "./toPatternDraft";

export type PatternChange = {
  mode: "newSchedule" | "correction";
  savedPattern: Pattern;
  /** The patterns that the change displaces, which the parent must confirm. */
  replacedPatterns: Pattern[];
  /** All patterns after the change. No two share a `startDate`. */
  patterns: Pattern[];
};

/** The default comes first. */
export type PatternChangeOptions = [PatternChange, ...PatternChange[]];

type ChangeContext = { patterns: Pattern[]; today: IsoDate; updatedAt: Timestamp; createId: () => string };

/** The ways to save `draft`. `editedPattern` is the stored pattern that the editor opened. */
export function planPatternChanges(
  draft: PatternDraft,
  editedPattern: Pattern | undefined,
  context: ChangeContext,
): PatternChangeOptions {
  if (!editedPattern) return [planNewSchedule(draft, context)];

  const { patterns, today } = context;
  const period = getPatternPeriod(patterns, editedPattern);
  const contextWithoutEdited = { ...context, patterns: patterns.filter(({ id }) => id !== editedPattern.id) };
  const coversPastDates = period.firstDate === null || period.firstDate < today;
  if (!coversPastDates) return [planNewSchedule(draft, contextWithoutEdited)];

  // A past startDate that the parent left unchanged is the old schedule's. Starting there would rewrite the past.
  const hasInheritedStart = draft.startDate === editedPattern.startDate && draft.startDate < today;
  const newSchedule = planNewSchedule(hasInheritedStart ? { ...draft, startDate: today } : draft, context);
  const correction = planCorrection(draft, editedPattern.id, contextWithoutEdited);
  return getPatternStatus(period, today) === "earlier" ? [correction, newSchedule] : [newSchedule, correction];
}

export function exceedsPatternLimit(change: PatternChange): boolean {
  return change.patterns.length > LIMITS.patternCount;
}

/** The last remaining pattern is never removed. */
export function removePattern(patterns: Pattern[], patternId: string): Pattern[] {
  return patterns.length > 1 ? patterns.filter(({ id }) => id !== patternId) : patterns;
}

/** Changes no night before the draft's `startDate`. */
function planNewSchedule(draft: PatternDraft, { patterns, today, updatedAt, createId }: ChangeContext): PatternChange {
  const { startDate } = draft;
  const savedPattern = buildPattern(draft, { id: createId(), updatedAt });
  // The earliest pattern is current even before its own startDate, on which it would otherwise come back.
  const currentStartDate = getPatternForDate(patterns, today).startDate;
  const replacedRange = { startDate, endDate: startDate > currentStartDate ? startDate : currentStartDate };
  const replacedPatterns = patterns.filter((pattern) => isDateInRange(pattern.startDate, replacedRange));
  const keptPatterns = patterns.filter((pattern) => !replacedPatterns.includes(pattern));

  // As the earliest pattern, savedPattern would also cover all earlier dates, so those get a copy of their pattern.
  if (keptPatterns.every((pattern) => pattern.startDate > startDate)) {
    const previousDate = today < startDate ? today : addDays(startDate, -1);
    const previousPattern = movePatternStart(getPatternForDate(patterns, previousDate), previousDate);
    keptPatterns.push({ ...previousPattern, id: createId(), updatedAt });
  }

  return {
    mode: "newSchedule",
    savedPattern,
    replacedPatterns,
    patterns: sortPatterns([...keptPatterns, savedPattern]),
  };
}

function planCorrection(draft: PatternDraft, id: string, { patterns, updatedAt }: ChangeContext): PatternChange {
  const savedPattern = buildPattern(draft, { id, updatedAt });
  const replacedPatterns = patterns.filter(({ startDate }) => startDate === draft.startDate);
  const keptPatterns = patterns.filter(({ startDate }) => startDate !== draft.startDate);
  return {
    mode: "correction",
    savedPattern,
    replacedPatterns,
    patterns: sortPatterns([...keptPatterns, savedPattern]),
  };
}

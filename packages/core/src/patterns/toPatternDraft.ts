import { PRESET_GROUPS } from "../schemas/patternPreset";
import type { IsoDate } from "../schemas/primitives";
import type { Pattern } from "../schemas/schedule";
import { getPatternForDate, getPatternHome } from "../schedule/patternHome";
import { buildPattern } from "./buildPattern";
import { createPatternDraft, type PatternDraft } from "./patternDraft";

/** The draft that reopens `pattern`. Choices that would generate other nights give way to a custom preset. */
export function toPatternDraft(pattern: Pattern): PatternDraft {
  const { startDate, switchTime, weekdaySwitchTimes } = pattern;
  const ruleFields = getRuleFields(pattern);
  const ruleDraft = { ...createPatternDraft(startDate), switchTime, weekdaySwitchTimes, ...ruleFields };
  const presetDraft = {
    ...ruleDraft,
    presetId: PRESET_GROUPS.basic.find((presetId) => presetId === pattern.kind) ?? ruleDraft.presetId,
    home: getPatternHome(pattern, startDate),
    ...pattern.preset,
  };
  // The editor lists the days of a custom cycle from startDate.
  if (presetDraft.presetId === "custom") presetDraft.anchorDate = startDate;

  const presetRuleFields = getRuleFields(buildPattern(presetDraft, pattern));
  const draft = JSON.stringify(presetRuleFields) === JSON.stringify(ruleFields) ? presetDraft : ruleDraft;
  return { ...draft, hasCycleEdits: draft.presetId === "custom" || draft.presetId === "parity_custom" };
}

/** The same nights and switch times under another `startDate`. */
export function movePatternStart(pattern: Pattern, startDate: IsoDate): Pattern {
  return buildPattern({ ...toPatternDraft(pattern), startDate }, pattern);
}

/** A draft that starts on `startDate` and continues the pattern in effect on that date. */
export function createContinuationDraft(patterns: Pattern[], startDate: IsoDate): PatternDraft {
  return toPatternDraft(movePatternStart(getPatternForDate(patterns, startDate), startDate));
}

/** The draft fields that determine the nights of `pattern` without a named preset. */
function getRuleFields(pattern: Pattern): Partial<PatternDraft> {
  switch (pattern.kind) {
    case "monthly_weekends": {
      const { kind, weekendHome, anchorWeekday, weekendOrdinals, weekendWeekdays, recurringWeekdays } = pattern;
      return { presetId: kind, weekendHome, anchorWeekday, weekendOrdinals, weekendWeekdays, recurringWeekdays };
    }
    case "week_parity": {
      const customCycle = [...pattern.evenWeekCycle, ...pattern.oddWeekCycle];
      return { presetId: "parity_custom", customCycle, startOffsetDays: pattern.startOffsetDays };
    }
    default:
      return { presetId: "custom", customCycle: pattern.cycle };
  }
}

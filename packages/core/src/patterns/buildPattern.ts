import { countDaysBetween } from "../dates/isoDate";
import { floorMod } from "../floorMod";
import { patternPresetSchema, PRESET_GROUPS } from "../schemas/patternPreset";
import type { Pattern } from "../schemas/schedule";
import { isPresetInGroup, type PatternDraft } from "./patternDraft";
import { getPresetCycle } from "./presetCycles";

export function buildPattern(draft: PatternDraft, { id, updatedAt }: Pick<Pattern, "id" | "updatedAt">): Pattern {
  const { presetId, startDate, switchTime, weekdaySwitchTimes } = draft;
  const commonFields = {
    id,
    startDate,
    switchTime,
    ...(weekdaySwitchTimes?.length ? { weekdaySwitchTimes } : {}),
    // Parsing drops the draft's other fields.
    preset: patternPresetSchema.parse(draft),
    updatedAt,
  };

  if (presetId === "monthly_weekends") {
    const { weekendHome, anchorWeekday, weekendOrdinals, weekendWeekdays, recurringWeekdays } = draft;
    const rule = { weekendHome, anchorWeekday, weekendOrdinals, weekendWeekdays, recurringWeekdays };
    return { ...commonFields, kind: "monthly_weekends", ...rule };
  }

  const cycle = getPresetCycle(draft);
  if (isPresetInGroup(presetId, "weekParity")) {
    const weekCycles = { evenWeekCycle: cycle.slice(0, 7), oddWeekCycle: cycle.slice(7) };
    return { ...commonFields, kind: "week_parity", ...weekCycles, startOffsetDays: draft.startOffsetDays };
  }

  // A stored cycle starts at startDate, and the preset's cycle starts at anchorDate.
  const startIndex = floorMod(countDaysBetween(draft.anchorDate, startDate), cycle.length);
  return {
    ...commonFields,
    kind: PRESET_GROUPS.basic.find((kind) => kind === presetId) ?? "custom",
    cycle: [...cycle.slice(startIndex), ...cycle.slice(0, startIndex)],
  };
}

/** A pattern for reading the draft's nights. It has no identity and must not be stored. */
export function buildPreviewPattern(draft: PatternDraft): Pattern {
  return buildPattern(draft, { id: "", updatedAt: "" });
}

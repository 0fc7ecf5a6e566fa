import { addDays, countDaysBetween, getStartOfWeek, listDates } from "../dates/isoDate";
import { floorMod } from "../floorMod";
import { getOtherHome } from "../schedule/getOtherHome";
import { getPatternHome } from "../schedule/patternHome";
import type { PresetId } from "../schemas/patternPreset";
import type { Home, IsoDate, IsoWeekday, TimeOfDay } from "../schemas/primitives";
import { buildPreviewPattern } from "./buildPattern";
import { isPresetInGroup, type PatternDraft } from "./patternDraft";
import { getPresetCycle } from "./presetCycles";

/** A custom preset starts from the nights of the preset that was selected, unless the parent has edited it. */
export function setPreset(draft: PatternDraft, presetId: PresetId): PatternDraft {
  if (presetId === draft.presetId) return draft;
  const home = isPresetInGroup(draft.presetId, "basic") ? getStartingHome(draft) : draft.home;
  const { customCycle, trimmedHomes, startOffsetDays } = draft;
  const editedCycles = draft.hasCycleEdits
    ? { ...draft.editedCycles, [draft.presetId]: { customCycle, trimmedHomes, startOffsetDays } }
    : draft.editedCycles;
  const anchorDate = getDefaultAnchorDate(presetId, draft.startDate);
  const nextDraft = { ...draft, presetId, home, anchorDate, editedCycles, hasCycleEdits: false, trimmedHomes: [] };

  if (editedCycles[presetId]) return { ...nextDraft, ...editedCycles[presetId], hasCycleEdits: true };
  if (presetId === "custom") {
    return { ...nextDraft, customCycle: listHomesFromStart(draft, getPresetCycle(draft).length) };
  }
  if (presetId === "parity_custom") {
    const sourcePresetId = isPresetInGroup(draft.presetId, "weekParity") ? draft.presetId : "parity_weeks";
    return { ...nextDraft, customCycle: getPresetCycle({ ...draft, presetId: sourcePresetId }) };
  }
  // The weeks of the weekend presets start on Monday.
  return presetId === "parity_weekends" ? { ...nextDraft, startOffsetDays: 0 } : nextDraft;
}

/** Starts the custom preset `presetId` from the draft's nights, in place of any earlier edits. */
export function copyNightsToPreset(draft: PatternDraft, presetId: PresetId): PatternDraft {
  return setPreset({ ...draft, editedCycles: { ...draft.editedCycles, [presetId]: undefined } }, presetId);
}

/**
 * A basic cycle restarts on `startDate` at the starting home that the editor shows. The first day of other cycles and
 * of shifts follows `startDate` unless the parent picked it. Weekends and numbered weeks keep their nights.
 */
export function setStartDate(draft: PatternDraft, startDate: IsoDate): PatternDraft {
  const { presetId, anchorDate } = draft;
  if (startDate === draft.startDate) return draft;
  if (isPresetInGroup(presetId, "basic")) {
    return { ...draft, startDate, anchorDate: startDate, home: getStartingHome(draft) };
  }
  const hasAnchorField = isPresetInGroup(presetId, "cycles") || isPresetInGroup(presetId, "shifts");
  const movesAnchor = hasAnchorField && anchorDate === getDefaultAnchorDate(presetId, draft.startDate);
  return { ...draft, startDate, anchorDate: movesAnchor ? getDefaultAnchorDate(presetId, startDate) : anchorDate };
}

export function getStartingHome(draft: PatternDraft): Home {
  return getPatternHome(buildPreviewPattern(draft), draft.startDate);
}

/** Inverts a basic cycle unless the night of `startDate` is already at `home`. */
export function setStartingHome(draft: PatternDraft, home: Home): PatternDraft {
  if (home === getStartingHome(draft)) return draft;
  return {
    ...draft,
    home: getOtherHome(draft.home),
    customCycle: draft.customCycle.map(getOtherHome),
    trimmedHomes: draft.trimmedHomes.map(getOtherHome),
  };
}

/** A longer cycle repeats the nights that the draft has. */
export function setCycleLength(draft: PatternDraft, dayCount: number): PatternDraft {
  const homes = [...draft.customCycle, ...draft.trimmedHomes];
  const customCycle = listHomesFromStart({ ...draft, customCycle: homes }, dayCount);
  return { ...draft, customCycle, trimmedHomes: homes.slice(dayCount) };
}

export function toggleCycleDay(draft: PatternDraft, dayIndex: number): PatternDraft {
  const customCycle = draft.customCycle.map((home, index) => (index === dayIndex ? getOtherHome(home) : home));
  return { ...draft, customCycle, hasCycleEdits: true };
}

/** A `time` equal to the draft's `switchTime` makes `weekday` follow `switchTime` again. */
export function setWeekdaySwitchTime(draft: PatternDraft, weekday: IsoWeekday, time: TimeOfDay): PatternDraft {
  const otherTimes = (draft.weekdaySwitchTimes ?? []).filter((entry) => entry.weekday !== weekday);
  return { ...draft, weekdaySwitchTimes: time === draft.switchTime ? otherTimes : [...otherTimes, { weekday, time }] };
}

/** The two values of `anchorDate` for "alternate_weekends": the Mondays before the first two Saturdays. */
export function listWeekendAnchorDates(startDate: IsoDate): [IsoDate, IsoDate] {
  const firstMonday = getStartOfWeek(addDays(startDate, 1), 1);
  return [firstMonday, addDays(firstMonday, 7)];
}

/** The entry of `listWeekendAnchorDates` that gives the same weekends as the draft's `anchorDate`. */
export function getWeekendAnchorDate({ startDate, anchorDate }: PatternDraft): IsoDate {
  const [firstMonday] = listWeekendAnchorDates(startDate);
  return addDays(firstMonday, floorMod(countDaysBetween(firstMonday, anchorDate), 14));
}

function getDefaultAnchorDate(presetId: PresetId, startDate: IsoDate): IsoDate {
  if (isPresetInGroup(presetId, "weekends")) return listWeekendAnchorDates(startDate)[0];
  return isPresetInGroup(presetId, "cycles") ? getStartOfWeek(startDate, 1) : startDate;
}

function listHomesFromStart(draft: PatternDraft, dayCount: number): Home[] {
  const pattern = buildPreviewPattern(draft);
  return listDates(draft.startDate, dayCount).map((date) => getPatternHome(pattern, date));
}

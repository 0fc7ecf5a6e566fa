import { PRESET_GROUPS, type PatternPreset, type PresetGroup, type PresetId } from "../schemas/patternPreset";
import type { Home, IsoDate, TimeOfDay } from "../schemas/primitives";
import type { Pattern } from "../schemas/schedule";

/** The fields of all presets, so that trying another preset keeps what was entered. */
export type PatternDraft = PatternPreset & {
  startDate: IsoDate;
  switchTime: TimeOfDay;
  weekdaySwitchTimes: Pattern["weekdaySwitchTimes"];
  /** The cycle of "custom", or the even week followed by the odd week of "parity_custom". */
  customCycle: Home[];
  /** True if `customCycle` is the parent's own work: a stored cycle, or one with a toggled night. */
  hasCycleEdits: boolean;
  /** The edited cycle of each custom preset that the parent has left. Returning to the preset restores it. */
  editedCycles: Partial<Record<PresetId, EditedCycle>>;
  /** The nights after `customCycle` that a shorter length removed. A longer one brings them back. */
  trimmedHomes: Home[];
  weekendOrdinals: number[];
  anchorWeekday: 5 | 6;
  startOffsetDays: number;
};

type EditedCycle = { customCycle: Home[]; trimmedHomes: Home[]; startOffsetDays: number };

export type PatternErrors = { weekendWeekdays?: "required"; weekendOrdinals?: "required" };

export function createPatternDraft(startDate: IsoDate): PatternDraft {
  return {
    presetId: "alternating_weeks",
    startDate,
    anchorDate: startDate,
    switchTime: "17:00",
    weekdaySwitchTimes: undefined,
    home: "A",
    customCycle: ["A"],
    hasCycleEdits: false,
    editedCycles: {},
    trimmedHomes: [],
    weekendHome: "B",
    weekendWeekdays: [5, 6],
    recurringWeekdays: [],
    weekendOrdinals: [1, 3, 5],
    anchorWeekday: 5,
    weekendParity: "even",
    startOffsetDays: 0,
    onDayCount: 3,
    offDayCount: 4,
  };
}

export function validatePatternDraft({ presetId, weekendWeekdays, weekendOrdinals }: PatternDraft): PatternErrors {
  return {
    weekendWeekdays: isWeekendPreset(presetId) && weekendWeekdays.length === 0 ? "required" : undefined,
    weekendOrdinals: presetId === "monthly_weekends" && weekendOrdinals.length === 0 ? "required" : undefined,
  };
}

export function isPresetInGroup<Group extends PresetGroup>(
  presetId: PresetId,
  group: Group,
): presetId is (typeof PRESET_GROUPS)[Group][number] {
  return PRESET_GROUPS[group].some((candidate) => candidate === presetId);
}

export function isWeekendPreset(presetId: PresetId): boolean {
  return isPresetInGroup(presetId, "weekends") || presetId === "parity_weekends";
}

/** The custom preset that can hold the exact nights of the draft's preset. No cycle can follow the months. */
export function getAdjustablePresetId({ presetId, editedCycles }: PatternDraft): PresetId | null {
  if (presetId === "custom" || presetId === "parity_custom" || presetId === "monthly_weekends") return null;
  // Selecting "custom" already copies a basic preset, unless it restores an edited cycle.
  if (isPresetInGroup(presetId, "basic") && !editedCycles.custom) return null;
  return isPresetInGroup(presetId, "weekParity") ? "parity_custom" : "custom";
}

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
  weekendOrdinals: number[];
  anchorWeekday: 5 | 6;
  startOffsetDays: number;
};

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

/** The custom preset that can hold the exact nights of an extended preset. No cycle can follow the months. */
export function getAdjustablePresetId(presetId: PresetId): PresetId | null {
  if (isPresetInGroup(presetId, "basic") || presetId === "parity_custom" || presetId === "monthly_weekends")
    return null;
  return isPresetInGroup(presetId, "weekParity") ? "parity_custom" : "custom";
}

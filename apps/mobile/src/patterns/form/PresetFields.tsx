import { isPresetInGroup, isWeekendPreset } from "@two-skies/core";
import type { ReactNode } from "react";
import { AnchoredCycleFields } from "./AnchoredCycleFields";
import { BasicCycleFields } from "./BasicCycleFields";
import type { PatternFieldProps } from "./PatternFieldProps";
import { ShiftLengthFields } from "./ShiftLengthFields";
import { WeekendFields } from "./WeekendFields";
import { WeekParityFields } from "./WeekParityFields";

/** The fields that the selected preset needs. */
export function PresetFields(fieldProps: PatternFieldProps): ReactNode {
  const { presetId } = fieldProps.draft;
  if (isPresetInGroup(presetId, "basic")) return <BasicCycleFields {...fieldProps} />;
  if (isWeekendPreset(presetId)) return <WeekendFields {...fieldProps} />;
  if (isPresetInGroup(presetId, "weekParity")) return <WeekParityFields {...fieldProps} />;
  return (
    <>
      {presetId === "shift_custom" && <ShiftLengthFields {...fieldProps} />}
      <AnchoredCycleFields {...fieldProps} group={isPresetInGroup(presetId, "shifts") ? "shifts" : "cycles"} />
    </>
  );
}

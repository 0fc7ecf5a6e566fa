import { buildPreviewPattern, isPresetInGroup, setStartDate } from "@two-skies/core";
import { FieldRow } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectToday } from "@/clock/clockSlice";
import { DateTimeField } from "@/forms/DateTimeField";
import { useAppSelector } from "@/store/hooks";
import { PatternPreview } from "../preview/PatternPreview";
import { AdjustDaysButton } from "./AdjustDaysButton";
import type { PatternFieldProps } from "./PatternFieldProps";
import { PresetFields } from "./PresetFields";
import { PresetPicker } from "./PresetPicker";
import { usePreviewDate } from "./usePreviewDate";
import { WeekdayTimeFields } from "./WeekdayTimeFields";
import { WeekdayTimesSwitch } from "./WeekdayTimesSwitch";

type Props = PatternFieldProps & {
  /** True for the first pattern, which also covers the dates before its start date. */
  coversEarlierDates?: boolean;
};

/** The Pattern Editor's fields and live preview, shared by setup and the parent area. */
export function PatternForm({ coversEarlierDates, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { draft, homeNames, onChange } = fieldProps;
  const today = useAppSelector(selectToday);
  const previewDate = usePreviewDate(draft);
  const hasWeekdayTimes = draft.weekdaySwitchTimes !== undefined;

  return (
    <>
      <PresetPicker {...fieldProps} />
      <FieldRow>
        <DateTimeField
          mode="date"
          label={t("patterns.startDate")}
          value={draft.startDate}
          onChange={(startDate) => onChange(setStartDate(draft, startDate))}
        />
        <DateTimeField
          mode="time"
          label={t("patterns.switchTime")}
          value={draft.switchTime}
          onChange={(switchTime) => onChange({ ...draft, switchTime })}
        />
      </FieldRow>
      <PresetFields {...fieldProps} />
      {(hasWeekdayTimes || !isPresetInGroup(draft.presetId, "basic")) && <WeekdayTimesSwitch {...fieldProps} />}
      {hasWeekdayTimes && <WeekdayTimeFields {...fieldProps} />}
      <PatternPreview
        key={draft.startDate}
        patterns={[buildPreviewPattern(draft)]}
        homeNames={homeNames}
        initialDate={coversEarlierDates ? today : previewDate}
        minDate={coversEarlierDates ? undefined : draft.startDate}
      />
      <AdjustDaysButton {...fieldProps} />
    </>
  );
}

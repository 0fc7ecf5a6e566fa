import { copyNightsToPreset, getAdjustablePresetId } from "@two-skies/core";
import { Button } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PatternFieldProps } from "./PatternFieldProps";

export function AdjustDaysButton({ draft, onChange }: PatternFieldProps): ReactNode {
  const { t } = useTranslation();
  const presetId = getAdjustablePresetId(draft);
  if (!presetId) return null;
  return (
    <Button
      label={t("patterns.adjustDays")}
      variant="secondary"
      icon="pencil"
      onPress={() => onChange(copyNightsToPreset(draft, presetId))}
    />
  );
}

import { setPreset, type Home, type PresetId } from "@two-skies/core";
import { RadioCard } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CycleStrip } from "../CycleStrip";
import type { PatternFieldProps } from "./PatternFieldProps";

/** The picture of a custom preset until it is selected or edited. */
const EXAMPLE_CYCLE: Home[] = ["A", "B", "A", "A", "B", "B", "B", "A", "A", "B", "A", "B", "B", "A"];

type Props = PatternFieldProps & { presetId: PresetId; description?: string };

export function PresetCard({ draft, presetId, description, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const isChecked = presetId === draft.presetId;
  const customCycle = draft.editedCycles[presetId]?.customCycle ?? EXAMPLE_CYCLE;

  return (
    <RadioCard
      title={t(`patterns.presets.${presetId}.name`)}
      description={description}
      isChecked={isChecked}
      onPress={() => onChange(setPreset(draft, presetId))}
    >
      <CycleStrip draft={isChecked ? draft : { ...draft, presetId, customCycle }} />
    </RadioCard>
  );
}

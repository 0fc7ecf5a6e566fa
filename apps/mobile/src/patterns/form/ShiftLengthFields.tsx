import { MAX_SHIFT_DAY_COUNT } from "@two-skies/core";
import { FieldRow } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NumberField } from "@/forms/NumberField";
import type { PatternFieldProps } from "./PatternFieldProps";

const FIELD_NAMES = ["onDayCount", "offDayCount"] as const;

export function ShiftLengthFields({ draft, onChange }: PatternFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldRow>
      {FIELD_NAMES.map((fieldName) => (
        <NumberField
          key={fieldName}
          label={t(`patterns.shifts.${fieldName}`)}
          min={1}
          max={MAX_SHIFT_DAY_COUNT}
          value={draft[fieldName]}
          valueText={String(draft[fieldName])}
          onChange={(dayCount) => onChange({ ...draft, [fieldName]: dayCount })}
        />
      ))}
    </FieldRow>
  );
}

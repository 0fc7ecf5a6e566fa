import { Field, PickerButton } from "@two-skies/ui";
import { useState, type ComponentProps, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { SkippedDatesSheet } from "./SkippedDatesSheet";

const MAX_LISTED_DATE_COUNT = 2;

export function SkippedDatesField(props: Omit<ComponentProps<typeof SkippedDatesSheet>, "onClose">): ReactNode {
  const { t } = useTranslation();
  const { formatDateInContext } = useDateFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const { skippedDates } = props;
  const label = t("events.skip.label");

  function describeSkippedDates(): string {
    if (skippedDates.length === 0) return t("events.skip.none");
    if (skippedDates.length > MAX_LISTED_DATE_COUNT)
      return t("events.skip.several", { dateCount: skippedDates.length });
    return skippedDates.map((date) => formatDateInContext(date, "monthDay")).join(", ");
  }

  return (
    <Field label={label}>
      <PickerButton
        icon="chevron-down"
        label={label}
        valueText={describeSkippedDates()}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SkippedDatesSheet {...props} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}

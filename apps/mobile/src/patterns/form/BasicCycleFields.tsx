import { getStartingHome, setStartingHome } from "@two-skies/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HomeField } from "@/forms/HomeField";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { CustomCycleFields } from "./CustomCycleFields";
import type { PatternFieldProps } from "./PatternFieldProps";

export function BasicCycleFields(fieldProps: PatternFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateInContext } = useDateFormatter();
  const { draft, homeNames, onChange } = fieldProps;
  const continuationHint = t("patterns.continuation", { date: formatDateInContext(draft.anchorDate, "long") });

  return (
    <>
      <HomeField
        label={t("patterns.startingHome")}
        hint={draft.anchorDate === draft.startDate ? undefined : continuationHint}
        homeNames={homeNames}
        value={getStartingHome(draft)}
        onChange={(home) => onChange(setStartingHome(draft, home))}
      />
      {draft.presetId === "custom" && <CustomCycleFields {...fieldProps} />}
    </>
  );
}

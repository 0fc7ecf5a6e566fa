import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField } from "@/forms/DateTimeField";
import { HomeField } from "@/forms/HomeField";
import type { PatternFieldProps } from "./PatternFieldProps";

type Props = PatternFieldProps & { group: "cycles" | "shifts" };

/** For a cycle whose first day can differ from the pattern's start date. */
export function AnchoredCycleFields({ draft, homeNames, group, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <DateTimeField
        mode="date"
        label={t(`patterns.${group}.anchorDate`)}
        hint={t(`patterns.${group}.anchorDateHint`)}
        value={draft.anchorDate}
        onChange={(anchorDate) => onChange({ ...draft, anchorDate })}
      />
      <HomeField
        label={t(`patterns.${group}.home`)}
        hint={group === "shifts" ? t("patterns.shifts.homeHint") : undefined}
        homeNames={homeNames}
        value={draft.home}
        onChange={(home) => onChange({ ...draft, home })}
      />
    </>
  );
}

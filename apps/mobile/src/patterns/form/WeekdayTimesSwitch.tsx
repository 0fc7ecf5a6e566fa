import { MenuGroup, SwitchRow } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PatternFieldProps } from "./PatternFieldProps";

export function WeekdayTimesSwitch({ draft, onChange }: PatternFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MenuGroup>
      <SwitchRow
        title={t("patterns.weekdayTimes.title")}
        detail={t("patterns.weekdayTimes.description")}
        value={draft.weekdaySwitchTimes !== undefined}
        onChange={(isOn) => onChange({ ...draft, weekdaySwitchTimes: isOn ? [] : undefined })}
      />
    </MenuGroup>
  );
}

import { getDefaultWeekOffset, getOffsetWeekday, getOtherHome, toggleCycleDay, WEEK_PARITIES } from "@two-skies/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HomeField } from "@/forms/HomeField";
import { CycleDayGrid } from "./CycleDayGrid";
import type { PatternFieldProps } from "./PatternFieldProps";
import { WeekdayField } from "./WeekdayField";
import { WeekOffsetField } from "./WeekOffsetField";

export function WeekParityFields(fieldProps: PatternFieldProps): ReactNode {
  const { t } = useTranslation();
  const { draft, homeNames, onChange } = fieldProps;
  const firstWeekday = getOffsetWeekday(draft.startOffsetDays);
  const isCustom = draft.presetId === "parity_custom";

  return (
    <>
      {!isCustom && (
        <HomeField
          label={t("patterns.weekParity.evenHome")}
          hint={t("patterns.weekParity.oddHome", { home: homeNames[getOtherHome(draft.home)] })}
          homeNames={homeNames}
          value={draft.home}
          onChange={(home) => onChange({ ...draft, home })}
        />
      )}
      <WeekdayField
        label={t(isCustom ? "patterns.weekParity.firstWeekday" : "patterns.weekParity.switchWeekday")}
        value={firstWeekday}
        onChange={(weekday) => onChange({ ...draft, startOffsetDays: getDefaultWeekOffset(weekday) })}
      />
      {draft.startOffsetDays !== 0 && <WeekOffsetField {...fieldProps} />}
      {isCustom &&
        WEEK_PARITIES.map((parity, weekIndex) => (
          <CycleDayGrid
            key={parity}
            label={t(`patterns.weekParity.${parity}`)}
            homes={draft.customCycle.slice(weekIndex * 7, weekIndex * 7 + 7)}
            firstWeekday={firstWeekday}
            firstDayIndex={weekIndex * 7}
            homeNames={homeNames}
            onToggle={(dayIndex) => onChange(toggleCycleDay(draft, dayIndex))}
          />
        ))}
    </>
  );
}

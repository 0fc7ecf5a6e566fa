import { getDateParts, getLeapYearDate, listWeekdays, WEEKDAY_ORDINALS, type HolidayAnchor } from "@two-skies/core";
import { ChoiceField, FieldRow } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectField } from "@/forms/SelectField";
import { selectFirstDayOfWeek } from "@/locale/localeSelectors";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { useAppSelector } from "@/store/hooks";

export const ORDINAL_KEYS = { 1: "first", 2: "second", 3: "third", 4: "fourth", "-1": "last" } as const;

const EASTER_CALENDARS = ["western", "orthodox"] as const;

type Props<Kind = HolidayAnchor["kind"]> = {
  anchor: Extract<HolidayAnchor, { kind: Kind }>;
  onChange: (anchor: HolidayAnchor) => void;
};

/** The fields of the anchor's kind. */
export function HolidayAnchorFields({ anchor, onChange }: Props): ReactNode {
  switch (anchor.kind) {
    case "fixed_date":
      return <FixedDateFields anchor={anchor} onChange={onChange} />;
    case "nth_weekday":
      return <NthWeekdayFields anchor={anchor} onChange={onChange} />;
    case "easter":
      return <EasterField anchor={anchor} onChange={onChange} />;
  }
}

function FixedDateFields({ anchor, onChange }: Props<"fixed_date">): ReactNode {
  const { t } = useTranslation();
  const days = Array.from({ length: getLastDay(anchor.month) }, (_, index) => index + 1);
  return (
    <FieldRow>
      <MonthField
        value={anchor.month}
        onChange={(month) => onChange({ ...anchor, month, day: Math.min(anchor.day, getLastDay(month)) })}
      />
      <SelectField
        label={t("holidays.anchor.day")}
        columnCount={5}
        options={days.map((day) => ({ value: day, label: String(day) }))}
        value={anchor.day}
        onChange={(day) => onChange({ ...anchor, day })}
      />
    </FieldRow>
  );
}

function NthWeekdayFields({ anchor, onChange }: Props<"nth_weekday">): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useDateFormatter();
  const weekdays = listWeekdays(useAppSelector(selectFirstDayOfWeek));
  return (
    <FieldRow>
      <SelectField
        label={t("holidays.anchor.ordinal")}
        options={WEEKDAY_ORDINALS.map((value) => ({
          value,
          label: t(`holidays.anchor.ordinals.${ORDINAL_KEYS[value]}`),
        }))}
        value={anchor.ordinal}
        onChange={(ordinal) => onChange({ ...anchor, ordinal })}
      />
      <SelectField
        label={t("holidays.anchor.weekday")}
        options={weekdays.map((value) => ({ value, label: formatWeekday(value, "weekdayLong") }))}
        value={anchor.weekday}
        onChange={(weekday) => onChange({ ...anchor, weekday })}
      />
      <MonthField value={anchor.month} onChange={(month) => onChange({ ...anchor, month })} />
    </FieldRow>
  );
}

function EasterField({ anchor, onChange }: Props<"easter">): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceField
      label={t("holidays.anchor.calendar")}
      options={EASTER_CALENDARS.map((value) => ({ value, label: t(`holidays.variants.${value}`) }))}
      value={anchor.calendar}
      onChange={(calendar) => onChange({ ...anchor, calendar })}
    />
  );
}

function MonthField(props: { value: number; onChange: (month: number) => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const months = Array.from({ length: 12 }, (_, index) => index + 1);
  const options = months.map((month) => ({ value: month, label: formatDate(getLeapYearDate(month, 1), "month") }));
  return <SelectField {...props} label={t("holidays.anchor.month")} columnCount={2} options={options} />;
}

function getLastDay(month: number): number {
  return getDateParts(getLeapYearDate(month, 31)).day;
}

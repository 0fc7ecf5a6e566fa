import {
  createHolidayAnchor,
  getDateParts,
  getHolidayAnchorDate,
  getLeapYearDate,
  setHolidayAnchor,
  setHolidayNights,
  type HolidayAnchor,
  type HolidayDraft,
} from "@two-skies/core";
import { Field, PickerButton } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectToday } from "@/clock/clockSlice";
import { NightRangeFields } from "@/forms/NightRangeFields";
import { SelectField } from "@/forms/SelectField";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { useAppSelector } from "@/store/hooks";
import { HolidayAnchorFields, ORDINAL_KEYS } from "./HolidayAnchorFields";

const ANCHOR_KINDS = ["fixed_date", "nth_weekday", "easter"] as const;

type Props = { draft: HolidayDraft; onChange: (draft: HolidayDraft) => void };

/** The day from which a holiday is counted, as far as its entry mode asks for it, and its nights. */
export function HolidayTimingFields({ draft, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const { anchor, entryMode, nights, startOffsetDays } = draft;
  const changeAnchor = (newAnchor: HolidayAnchor): void => onChange(setHolidayAnchor(draft, newAnchor, today));

  function changeAnchorKind(kind: HolidayAnchor["kind"]): void {
    changeAnchor(createHolidayAnchor(kind, getHolidayAnchorDate(anchor, getDateParts(nights.startDate).year)));
  }

  function describeOffset(): string {
    if (startOffsetDays === 0) return t("holidays.offset.none");
    return t(startOffsetDays < 0 ? "holidays.offset.before" : "holidays.offset.after", {
      count: Math.abs(startOffsetDays),
    });
  }

  return (
    <>
      {entryMode === "preset" && (
        <AnchorSummary anchor={anchor} onPress={() => onChange({ ...draft, entryMode: "custom" })} />
      )}
      {entryMode === "custom" && (
        <SelectField
          label={t("holidays.anchor.label")}
          options={ANCHOR_KINDS.map((value) => ({ value, label: t(`holidays.anchor.kinds.${value}`) }))}
          value={anchor.kind}
          onChange={changeAnchorKind}
        />
      )}
      {(entryMode === "custom" || entryMode === "birthday") && (
        <HolidayAnchorFields anchor={anchor} onChange={changeAnchor} />
      )}
      <NightRangeFields
        range={nights}
        firstNightHint={entryMode === "dateRange" ? t("holidays.offset.everyYear") : describeOffset()}
        onChange={(range) => onChange(setHolidayNights(draft, range))}
      />
    </>
  );
}

function AnchorSummary({ anchor, onPress }: { anchor: HolidayAnchor; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useDateFormatter();
  const label = t("holidays.anchor.label");

  function describeAnchor(): string {
    switch (anchor.kind) {
      case "fixed_date":
        return formatDate(getLeapYearDate(anchor.month, anchor.day), "monthDay");
      case "nth_weekday":
        return t("holidays.anchor.nthWeekday", {
          position: t(`holidays.anchor.ordinals.${ORDINAL_KEYS[anchor.ordinal]}`),
          weekday: formatWeekday(anchor.weekday, "weekdayLong"),
          month: formatDate(getLeapYearDate(anchor.month, 1), "month"),
        });
      case "easter":
        return `${t("holidays.anchor.kinds.easter")} (${t(`holidays.variants.${anchor.calendar}`)})`;
    }
  }

  return (
    <Field label={label}>
      <PickerButton icon="chevron-down" label={label} valueText={describeAnchor()} onPress={onPress} />
    </Field>
  );
}

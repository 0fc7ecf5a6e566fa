import {
  createHolidayAnchor,
  createHolidayDraft,
  createOneNightTiming,
  getNextHolidayNights,
  HOLIDAY_TEMPLATES,
  type HolidayDraft,
  type HolidayEntryMode,
  type HolidayTemplateId,
  type HolidayTiming,
} from "@two-skies/core";
import { MenuGroup, MenuRow, type IconName } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectToday } from "@/clock/clockSlice";
import { useDateRangeFormatter } from "@/forms/useDateRangeFormatter";
import { ParentScreen } from "@/navigation/ParentScreen";
import { useHardwareBack } from "@/navigation/useHardwareBack";
import { useServices } from "@/services/ServicesContext";
import { useAppSelector } from "@/store/hooks";

const JULY_TIMING: HolidayTiming = {
  anchor: { kind: "fixed_date", month: 7, day: 1 },
  startOffsetDays: 0,
  nightCount: 31,
  lastNight: { month: 7, day: 31 },
};

type Props = { onSelect: (draft: HolidayDraft) => void; onBack: () => void };

export function HolidayTemplatePicker({ onSelect, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const { random } = useServices();
  const formatDateRange = useDateRangeFormatter();
  const today = useAppSelector(selectToday);
  const todayTiming = createOneNightTiming(createHolidayAnchor("fixed_date", today));
  useHardwareBack(onBack);

  function selectTiming(timing: HolidayTiming, entryMode: HolidayEntryMode, label: string): void {
    onSelect(createHolidayDraft({ id: random.createId(), label, entryMode }, timing, today));
  }

  function renderTemplateRow(templateId: HolidayTemplateId, icon: IconName, variant?: string): ReactNode {
    const timing = HOLIDAY_TEMPLATES[templateId];
    // The child reads the label, so a variant such as "US" is shown only here.
    const label = t(`holidays.templates.${templateId}`);
    return (
      <MenuRow
        icon={icon}
        title={variant ? `${label} (${variant})` : label}
        detail={formatDateRange(getNextHolidayNights(timing, today), "short")}
        onPress={() => selectTiming(timing, "preset", label)}
      />
    );
  }

  return (
    <ParentScreen title={t("holidays.picker.title")} onBack={onBack}>
      <MenuGroup title={t("holidays.picker.ownGroup")}>
        <MenuRow
          icon="balloon"
          title={t("holidays.picker.birthday")}
          detail={t("holidays.picker.birthdayDetail")}
          onPress={() => selectTiming(todayTiming, "birthday", t("holidays.picker.birthday"))}
        />
        <MenuRow
          icon="airplane"
          title={t("holidays.picker.dateRange")}
          detail={t("holidays.picker.dateRangeDetail")}
          onPress={() => selectTiming(JULY_TIMING, "dateRange", t("holidays.picker.dateRangeLabel"))}
        />
        <MenuRow
          icon="options"
          title={t("holidays.picker.custom")}
          detail={t("holidays.picker.customDetail")}
          onPress={() => selectTiming(todayTiming, "custom", "")}
        />
      </MenuGroup>
      <MenuGroup title={t("holidays.picker.celebrationGroup")}>
        {renderTemplateRow("christmasEveAndDay", "gift")}
        {renderTemplateRow("christmasEve", "snow")}
        {renderTemplateRow("christmasDay", "gift")}
        {renderTemplateRow("newYear", "sparkles")}
        {renderTemplateRow("thanksgivingUs", "restaurant", t("holidays.variants.us"))}
        {renderTemplateRow("thanksgivingCanada", "leaf", t("holidays.variants.canada"))}
        {renderTemplateRow("easterWestern", "egg", t("holidays.variants.western"))}
        {renderTemplateRow("easterOrthodox", "egg", t("holidays.variants.orthodox"))}
        {renderTemplateRow("july4", "flag")}
        {renderTemplateRow("halloween", "color-wand")}
      </MenuGroup>
      <MenuGroup title={t("holidays.picker.parentGroup")}>
        {renderTemplateRow("mothersDayUs", "heart", t("holidays.variants.us"))}
        {renderTemplateRow("mothersDayUk", "heart", t("holidays.variants.uk"))}
        {renderTemplateRow("fathersDay", "heart", t("holidays.variants.usAndUk"))}
      </MenuGroup>
      <MenuGroup title={t("holidays.picker.mondayGroup")}>
        {renderTemplateRow("martinLutherKingDay", "people")}
        {renderTemplateRow("presidentsDay", "ribbon")}
        {renderTemplateRow("memorialDay", "flower")}
        {renderTemplateRow("laborDay", "hammer")}
        {renderTemplateRow("columbusDay", "earth", t("holidays.variants.indigenousPeoplesDay"))}
      </MenuGroup>
    </ParentScreen>
  );
}

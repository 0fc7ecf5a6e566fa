import { MenuRow } from "@two-skies/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDateRangeFormatter } from "@/forms/useDateRangeFormatter";
import { useAppSelector } from "@/store/hooks";
import { selectUpcomingHolidays } from "./holidaySelectors";

export function HolidaysHubRow(): ReactNode {
  const { t } = useTranslation();
  const formatDateRange = useDateRangeFormatter();
  const [holiday] = useAppSelector(selectUpcomingHolidays);
  const detail = holiday?.occurrence
    ? `${holiday.rule.label}, ${formatDateRange(holiday.occurrence, "monthDay")}`
    : t("holidays.hubEmpty");

  return (
    <MenuRow
      icon="gift"
      title={t("holidays.title")}
      detail={detail}
      onPress={() => router.navigate("/parent/holidays")}
    />
  );
}

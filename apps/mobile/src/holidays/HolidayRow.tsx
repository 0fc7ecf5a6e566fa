import { HomeIcon } from "@two-skies/artwork";
import type { HolidayRule, UpcomingHoliday } from "@two-skies/core";
import { MenuRow } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDateRangeFormatter } from "@/forms/useDateRangeFormatter";
import { selectHomeNames } from "@/profile/profileSelectors";
import { useAppSelector } from "@/store/hooks";

export function HolidayRow({ rule, occurrence, onPress }: UpcomingHoliday & { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatDateRange = useDateRangeFormatter();
  const homeNames = useAppSelector(selectHomeNames);
  if (!occurrence)
    return <MenuRow icon="gift" title={rule.label} detail={t("holidays.followPattern")} onPress={onPress} />;

  const summary = `${homeNames[occurrence.home]} · ${t(`holidays.years.${getYearsKey(rule)}`)}`;
  return (
    <MenuRow
      leading={<HomeIcon home={occurrence.home} size={40} />}
      title={rule.label}
      detail={`${formatDateRange(occurrence, "short")}\n${summary}`}
      onPress={onPress}
    />
  );
}

function getYearsKey({ evenYearHome, oddYearHome }: HolidayRule): "every" | "alternating" | "even" | "odd" {
  if (oddYearHome === null) return "even";
  if (evenYearHome === null) return "odd";
  return evenYearHome === oddYearHome ? "every" : "alternating";
}

import { MenuRow } from "@two-skies/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectToday } from "@/clock/clockSlice";
import { useDateRangeFormatter } from "@/forms/useDateRangeFormatter";
import { useAppSelector } from "@/store/hooks";
import { selectOverrideGroups } from "./overrideSelectors";

export function OverridesHubRow(): ReactNode {
  const { t } = useTranslation();
  const formatDateRange = useDateRangeFormatter();
  const today = useAppSelector(selectToday);
  const [override] = useAppSelector(selectOverrideGroups).upcoming;

  function describeStatus(): string {
    if (!override) return t("overrides.hub.none");
    const summary = [override.label, formatDateRange(override, "monthDay")].filter(Boolean).join(", ");
    return t(override.startDate <= today ? "overrides.hub.current" : "overrides.hub.next", { summary });
  }

  return (
    <MenuRow
      icon="star"
      title={t("overrides.title")}
      detail={describeStatus()}
      onPress={() => router.navigate("/parent/overrides")}
    />
  );
}

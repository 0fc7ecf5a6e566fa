import { MenuRow } from "@two-skies/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "@/store/hooks";
import { selectEventGroups } from "./eventSelectors";

export function EventsHubRow(): ReactNode {
  const { t } = useTranslation();
  const count = useAppSelector(selectEventGroups).upcoming.length;
  const detail = count === 0 ? t("events.hub.none") : t("events.hub.upcoming", { count });

  return (
    <MenuRow
      icon="calendar"
      title={t("events.title")}
      detail={detail}
      onPress={() => router.navigate("/parent/events")}
    />
  );
}

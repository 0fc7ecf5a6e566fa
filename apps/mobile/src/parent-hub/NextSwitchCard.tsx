import { HomeIcon } from "@two-skies/artwork";
import { Card, ParentText, useIsLargeText } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { selectToday } from "@/clock/clockSlice";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { selectHomeNames } from "@/profile/profileSelectors";
import { useAppSelector } from "@/store/hooks";
import { selectUpcomingSwitchDay } from "./upcomingSwitchSelectors";

export function NextSwitchCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDateInContext, formatTime } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const today = useAppSelector(selectToday);
  const homeNames = useAppSelector(selectHomeNames);
  const day = useAppSelector(selectUpcomingSwitchDay);
  if (!day) return null;

  const { switchTime, home } = day;
  const date = day.date === today ? t("common.today") : formatDateInContext(day.date, "short");

  return (
    <Card accessible style={styles.card}>
      {!isLargeText && <HomeIcon home={home} size={56} />}
      <View style={styles.text}>
        <ParentText variant="caption" tone="muted">
          {t("parentHub.nextSwitch.title")}
        </ParentText>
        <ParentText variant="heading">
          {switchTime
            ? t("parentHub.nextSwitch.dateWithTime", { date, time: formatTime(switchTime) })
            : t("parentHub.nextSwitch.none")}
        </ParentText>
        <ParentText variant="caption" tone="muted">
          {t(switchTime ? "parentHub.nextSwitch.nextHome" : "parentHub.nextSwitch.currentHome", {
            home: homeNames[home],
          })}
        </ParentText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 12, padding: 14 },
  text: { flex: 1 },
});

import { EventIcon, HomeIcon } from "@two-skies/artwork";
import type { PlannedReminder } from "@two-skies/core";
import { ParentText, useIsLargeText } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDateFormatter } from "@/locale/useDateFormatter";
import type { PendingReminder } from "./remindersSlice";

const ICON_SIZE = 38;

type Props = { reminder: PendingReminder; planned: PlannedReminder | undefined };

export function PendingReminderRow({ reminder: { dueAt, title, body }, planned }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateInContext, formatTime } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const icon =
    planned?.kind === "switch" ? (
      <HomeIcon home={planned.home} size={ICON_SIZE} />
    ) : (
      <EventIcon iconId={planned?.event.icon} size={ICON_SIZE} />
    );

  return (
    <View accessible style={styles.row}>
      {!isLargeText && icon}
      <View style={styles.text}>
        <ParentText variant="label" tone="primary">
          {t("reminders.dateWithTime", {
            date: formatDateInContext(dueAt.date, "short"),
            time: formatTime(dueAt.time),
          })}
        </ParentText>
        <ParentText variant="bodyBold">{title}</ParentText>
        <ParentText variant="caption" tone="muted">
          {body}
        </ParentText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 12 },
  text: { flex: 1 },
});

import { ReminderBell } from "@two-skies/artwork";
import { Button, EmptyState, MenuGroup, ParentText, spacing } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { useAppSelector } from "@/store/hooks";
import { selectPendingReminders, type PendingReminder } from "./remindersSlice";

const COLLAPSED_ROW_COUNT = 6;

export function PendingReminderList(): ReactNode {
  const { t } = useTranslation();
  const reminders = useAppSelector(selectPendingReminders);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleReminders = isExpanded ? reminders : reminders.slice(0, COLLAPSED_ROW_COUNT);

  if (reminders.length === 0) {
    return (
      <EmptyState
        picture={<ReminderBell size={110} />}
        title={t("reminders.emptyTitle")}
        message={t("reminders.emptyMessage")}
      />
    );
  }
  return (
    <MenuGroup title={t("reminders.upcoming")}>
      {visibleReminders.map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} />
      ))}
      {visibleReminders.length < reminders.length && (
        <Button
          variant="text"
          label={t("reminders.showAll", { total: reminders.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </MenuGroup>
  );
}

function ReminderRow({ reminder: { dueAt, title, body } }: { reminder: PendingReminder }): ReactNode {
  const { t } = useTranslation();
  const { formatDateInContext, formatTime } = useDateFormatter();
  return (
    <View accessible style={styles.row}>
      <ParentText variant="label" tone="primary">
        {t("reminders.dateWithTime", { date: formatDateInContext(dueAt.date, "short"), time: formatTime(dueAt.time) })}
      </ParentText>
      <ParentText variant="bodyBold">{title}</ParentText>
      <ParentText variant="caption" tone="muted">
        {body}
      </ParentText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm + spacing.xs } });

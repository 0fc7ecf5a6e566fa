import { ReminderBell } from "@two-skies/artwork";
import { planReminders } from "@two-skies/core";
import { Button, EmptyState, MenuGroup } from "@two-skies/ui";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/services/ServicesContext";
import { useAppSelector } from "@/store/hooks";
import { PendingReminderRow } from "./PendingReminderRow";
import { selectNotificationSources } from "./plannedNotifications";
import { selectPendingReminders } from "./remindersSlice";

const COLLAPSED_ROW_COUNT = 6;

export function PendingReminderList(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const sources = useAppSelector(selectNotificationSources);
  // The notifier reports only text, so the plan supplies each row's home or event.
  const plan = useMemo(() => planReminders(sources, clock.getEpochMs()), [clock, sources]);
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
        <PendingReminderRow key={reminder.id} reminder={reminder} planned={plan.find(({ id }) => id === reminder.id)} />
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

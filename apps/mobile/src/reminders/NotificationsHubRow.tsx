import { MenuRow } from "@two-skies/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { useAppSelector } from "@/store/hooks";
import { selectSwitchReminderTime } from "./plannedNotifications";
import { selectHasNotifierFailed, selectPermissionStatus } from "./remindersSlice";

export function NotificationsHubRow(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const reminderTime = useAppSelector(selectSwitchReminderTime);
  const permissionStatus = useAppSelector(selectPermissionStatus);
  const hasFailed = useAppSelector(selectHasNotifierFailed);

  function describeProblem(): string | undefined {
    if (hasFailed) return t("reminders.hub.failed");
    if (permissionStatus === "denied") return t("reminders.hub.denied");
    if (permissionStatus === "undetermined" && reminderTime) return t("reminders.hub.undetermined");
    return undefined;
  }

  const problem = describeProblem();
  const setting = reminderTime ? t("reminders.hub.on", { time: formatTime(reminderTime) }) : t("reminders.hub.off");

  return (
    <MenuRow
      icon="notifications"
      title={t("reminders.title")}
      detail={problem ?? setting}
      detailTone={problem ? "primary" : "muted"}
      onPress={() => router.navigate("/parent/notifications")}
    />
  );
}

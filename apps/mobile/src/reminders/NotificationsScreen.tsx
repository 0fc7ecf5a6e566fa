import { Banner, Button, MenuGroup, SwitchRow } from "@two-skies/ui";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ParentScreen } from "@/navigation/ParentScreen";
import { selectSettings, settingsChanged } from "@/settings/settingsSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { PendingReminderList } from "./PendingReminderList";
import { PermissionNotice } from "./PermissionNotice";
import { reconcileRequested } from "./reminderListeners";
import { selectHasNotifierFailed } from "./remindersSlice";
import { ReminderTimeField } from "./ReminderTimeField";

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { switchReminderOn } = useAppSelector(selectSettings);
  const hasFailed = useAppSelector(selectHasNotifierFailed);

  // A reminder may have been delivered since the list was last read.
  useEffect(() => {
    dispatch(reconcileRequested());
  }, [dispatch]);

  return (
    <ParentScreen title={t("reminders.title")}>
      <PermissionNotice />
      {hasFailed && (
        <Banner tone="danger" message={t("reminders.failed")}>
          <Button label={t("common.tryAgain")} variant="secondary" onPress={() => dispatch(reconcileRequested())} />
        </Banner>
      )}
      <MenuGroup>
        <SwitchRow
          icon="notifications"
          title={t("reminders.switchReminder")}
          detail={t("reminders.switchReminderDetail")}
          value={switchReminderOn}
          onChange={(isOn) => dispatch(settingsChanged({ switchReminderOn: isOn }))}
        />
      </MenuGroup>
      {switchReminderOn && <ReminderTimeField />}
      <PendingReminderList />
    </ParentScreen>
  );
}

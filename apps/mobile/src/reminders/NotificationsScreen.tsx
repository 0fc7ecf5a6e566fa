import { Banner, Button, Icon, MenuGroup, parentColors, Row, SwitchRow } from "@two-skies/ui";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ParentScreen } from "@/navigation/ParentScreen";
import { selectSettings, settingsChanged } from "@/settings/settingsSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { PendingReminderList } from "./PendingReminderList";
import { PermissionNotice } from "./PermissionNotice";
import { reconcileRequested } from "./reminderListeners";
import { selectHasNotifierFailed, selectPermissionStatus } from "./remindersSlice";
import { ReminderTimeField } from "./ReminderTimeField";

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { switchReminderOn } = useAppSelector(selectSettings);
  const permissionStatus = useAppSelector(selectPermissionStatus);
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
        {permissionStatus === "granted" && (
          <Row
            icon="phone-portrait"
            title={t("reminders.permission.title")}
            detail={t("reminders.permission.granted")}
            trailing={<Icon name="checkmark-circle" color={parentColors.success} size={26} />}
          />
        )}
      </MenuGroup>
      {switchReminderOn && <ReminderTimeField />}
      <PendingReminderList />
    </ParentScreen>
  );
}

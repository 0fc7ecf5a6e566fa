import { Banner, Button, Icon, MenuGroup, parentColors, Row } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/services/ServicesContext";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectPermissionStatus } from "./remindersSlice";
import { requestNotificationPermission } from "./reminderThunks";

/** The status of the notification permission, with the action that changes it. */
export function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifier } = useServices();
  const status = useAppSelector(selectPermissionStatus);

  if (status === null) return null;
  if (status === "undetermined") {
    return (
      <Banner tone="warning" message={t("reminders.permission.undetermined")}>
        <Button label={t("reminders.permission.allow")} onPress={() => dispatch(requestNotificationPermission())} />
      </Banner>
    );
  }
  if (status === "denied") {
    return (
      <Banner tone="warning" message={t("reminders.permission.denied")}>
        <Button
          label={t("reminders.permission.openSettings")}
          variant="secondary"
          icon="open-outline"
          onPress={notifier.openSettings}
        />
      </Banner>
    );
  }
  return (
    <MenuGroup>
      <Row
        icon="phone-portrait"
        title={t("reminders.permission.title")}
        detail={t("reminders.permission.granted")}
        trailing={<Icon name="checkmark-circle" color={parentColors.success} size={26} />}
      />
    </MenuGroup>
  );
}

import { Banner, Button } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/services/ServicesContext";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectPermissionStatus } from "./remindersSlice";
import { requestNotificationPermission } from "./reminderThunks";

/** Says why no reminder can arrive and offers the way to change that. Renders nothing with permission. */
export function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifier } = useServices();
  const status = useAppSelector(selectPermissionStatus);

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
  return null;
}

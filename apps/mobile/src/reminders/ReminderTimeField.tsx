import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField } from "@/forms/DateTimeField";
import { selectSettings, settingsChanged } from "@/settings/settingsSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

export function ReminderTimeField(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { switchReminderTime } = useAppSelector(selectSettings);

  return (
    <DateTimeField
      mode="time"
      label={t("reminders.time")}
      value={switchReminderTime}
      onChange={(time) => dispatch(settingsChanged({ switchReminderTime: time }))}
    />
  );
}

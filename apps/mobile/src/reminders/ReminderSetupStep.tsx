import { ReminderBell } from "@two-skies/artwork";
import { Button, EmptyState, Screen, Sway, useIsShortWindow } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectSettings, settingsChanged } from "@/settings/settingsSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { requestNotificationPermission } from "./reminderThunks";
import { ReminderTimeField } from "./ReminderTimeField";

type Props = { header: ReactNode; onDone: () => void };

export function ReminderSetupStep({ header, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pictureSize = useIsShortWindow() ? 80 : 186;
  const { switchReminderOn } = useAppSelector(selectSettings);
  // A restored calendar can have reminders for its events only.
  const subject = switchReminderOn ? "switches" : "events";
  const [isRequesting, setIsRequesting] = useState(false);

  async function acceptReminder(): Promise<void> {
    setIsRequesting(true);
    await dispatch(requestNotificationPermission());
    onDone();
  }

  function declineReminder(): void {
    dispatch(settingsChanged({ switchReminderOn: false }));
    onDone();
  }

  const footer = (
    <>
      <Button label={t("reminders.setup.accept")} isLoading={isRequesting} onPress={acceptReminder} />
      <Button label={t("reminders.setup.decline")} variant="text" isDisabled={isRequesting} onPress={declineReminder} />
    </>
  );
  const picture = (
    <Sway>
      <ReminderBell size={pictureSize} />
    </Sway>
  );

  return (
    <Screen header={header} footer={footer}>
      <EmptyState
        picture={picture}
        title={t(`reminders.setup.${subject}.title`)}
        message={t(`reminders.setup.${subject}.message`)}
      >
        {switchReminderOn && <ReminderTimeField />}
      </EmptyState>
    </Screen>
  );
}

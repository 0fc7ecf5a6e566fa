import { EventIcon } from "@two-skies/artwork";
import type { EventOccurrence } from "@two-skies/core";
import { MenuRow } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDateFormatter } from "@/locale/useDateFormatter";

export function EventRow({ event, date, onPress }: EventOccurrence & { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDateInContext, formatTime } = useDateFormatter();
  const { title, time, icon, recurrence, remindMinutesBefore } = event;
  const dateLine = [formatDateInContext(date, "short"), time && formatTime(time)].filter(Boolean).join(" · ");
  const optionLine = [
    recurrence && t(`events.frequencies.${recurrence.frequency}`),
    remindMinutesBefore !== undefined && t("events.reminder.label"),
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <MenuRow
      leading={<EventIcon iconId={icon} size={40} />}
      title={title}
      detail={optionLine ? `${dateLine}\n${optionLine}` : dateLine}
      onPress={onPress}
    />
  );
}

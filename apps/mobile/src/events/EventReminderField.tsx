import {
  countDaysBetween,
  getReminderDateTime,
  hasReminderPassed,
  listReminderMinutes,
  toLargestTimeUnit,
  type EventDraft,
} from "@two-skies/core";
import { Banner } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectTimeOfDay, selectToday } from "@/clock/clockSlice";
import { SelectField } from "@/forms/SelectField";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { PermissionNotice } from "@/reminders/PermissionNotice";
import { useAppSelector } from "@/store/hooks";

type Props = { draft: EventDraft; onChange: (remindMinutesBefore: number | undefined) => void };

export function EventReminderField({ draft, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const now = { date: useAppSelector(selectToday), time: useAppSelector(selectTimeOfDay) };

  function describeTimedReminder(minutesBefore: number): string {
    if (minutesBefore === 0) return t("events.reminder.atStart");
    const { unit, count } = toLargestTimeUnit(minutesBefore);
    return t(`events.reminder.${unit}`, { count });
  }

  function describeUntimedReminder(minutesBefore: number): string {
    const dueAt = getReminderDateTime(draft, minutesBefore);
    const count = countDaysBetween(dueAt.date, draft.date);
    const time = formatTime(dueAt.time);
    return count === 0 ? t("events.reminder.sameDayAt", { time }) : t("events.reminder.daysBeforeAt", { count, time });
  }

  const describeReminder = draft.time === undefined ? describeUntimedReminder : describeTimedReminder;
  const options = listReminderMinutes(draft).map((value) => ({ value, label: describeReminder(value) }));

  return (
    <>
      <SelectField
        label={t("events.reminder.label")}
        options={[{ value: undefined, label: t("events.reminder.none") }, ...options]}
        value={draft.remindMinutesBefore}
        onChange={onChange}
      />
      {hasReminderPassed(draft, now) && <Banner tone="warning" message={t("events.reminder.passed")} />}
      {draft.remindMinutesBefore !== undefined && <PermissionNotice />}
    </>
  );
}

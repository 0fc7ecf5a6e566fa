import type { CalendarEvent } from "@two-skies/core";
import { describeEvents, getExceptionLabel } from "@/child/describeDay";
import type { SpeechContext } from "@/child/useSpeech";
import { i18n } from "@/i18n/i18n";
import type { DateFormatter } from "@/locale/createDateFormatter";
import { describePackingStatus } from "@/packing/describePacking";
import type { PackingChecklist } from "@/packing/packingSelectors";
import type { HomeNames } from "@/profile/profileSelectors";
import type { TodayStatus } from "@/schedule/todaySelectors";

type TodayContent = { status: TodayStatus; checklist: PackingChecklist | null; events: CalendarEvent[] };

/** "3 sleeps until …", "Then 2 sleeps until …" or "Staying at …". */
export function describeCountdown({ day, nextSwitch, pendingSwitchTime }: TodayStatus, homeNames: HomeNames): string {
  if (nextSwitch === null) return i18n.t("today.staying", { home: homeNames[day.home] });
  const values = { count: nextSwitch.daysUntilSwitch, home: homeNames[nextSwitch.home] };
  return i18n.t(pendingSwitchTime === null ? "today.countdown" : "today.countdownAfterSwitch", values);
}

/** The spoken form of Today, in the order of its cards. */
export function describeToday(
  { status, checklist, events }: TodayContent,
  formatter: DateFormatter,
  { homeNames, includesPrivateText }: SpeechContext,
): string {
  const { day, pendingSwitchTime } = status;
  return [
    pendingSwitchTime && i18n.t("today.speech.switching", { time: formatter.formatTime(pendingSwitchTime) }),
    i18n.t("today.speech.tonight", { home: homeNames[day.home] }),
    day.exception && `${getExceptionLabel(day.exception, includesPrivateText)}.`,
    `${describeCountdown(status, homeNames)}.`,
    checklist && describePackingStatus(checklist),
    describeEvents(events, formatter, includesPrivateText),
  ]
    .filter(Boolean)
    .join(" ");
}

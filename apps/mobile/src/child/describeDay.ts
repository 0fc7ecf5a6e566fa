import type { CalendarEvent, ScheduleDay } from "@two-skies/core";
import { i18n } from "@/i18n/i18n";
import type { DateFormatter } from "@/locale/createDateFormatter";
import type { HomeNames } from "@/profile/profileSelectors";

/** The label of an override or a holiday. A generic one replaces it if it is empty or private text is excluded. */
export function getExceptionLabel({ label }: { label: string }, includesPrivateText = true): string {
  return includesPrivateText && label ? label : i18n.t("calendar.specialDay");
}

/** The accessibility label of a day: "Friday, January 15, Mom's house, switch day, 1 event". */
export function describeDay(
  day: ScheduleDay & { eventCount: number },
  homeNames: HomeNames,
  formatter: DateFormatter,
): string {
  const parts = [formatter.formatDate(day.date, "long"), homeNames[day.home]];
  if (day.switchTime) parts.push(i18n.t("calendar.dayLabel.switchDay"));
  if (day.exception) parts.push(getExceptionLabel(day.exception));
  if (day.eventCount > 0) parts.push(i18n.t("calendar.dayLabel.eventCount", { count: day.eventCount }));
  return parts.join(", ");
}

/** The spoken sentences for the events of one day. Empty without events, and only their count without private text. */
export function describeEvents(
  events: CalendarEvent[],
  formatter: DateFormatter,
  includesPrivateText: boolean,
): string {
  if (events.length === 0) return "";
  if (!includesPrivateText) return i18n.t("calendar.speech.eventCount", { count: events.length });
  return events
    .map(({ title, time }) =>
      time ? i18n.t("calendar.speech.timedEvent", { title, time: formatter.formatTime(time) }) : `${title}.`,
    )
    .join(" ");
}

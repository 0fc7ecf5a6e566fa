import { getOtherHome } from "@two-skies/core";
import { describeEvents, getExceptionLabel } from "@/child/describeDay";
import type { SpeechContext } from "@/child/useSpeech";
import { i18n } from "@/i18n/i18n";
import type { DateFormatter } from "@/locale/createDateFormatter";
import type { HomeNames } from "@/profile/profileSelectors";
import type { DayDetails } from "./calendarSelectors";

/** How far a day is from today, such as "In 3 sleeps". */
export function describeDayOffset(dayOffset: number): string {
  if (dayOffset === 0) return i18n.t("calendar.offset.today");
  if (dayOffset === 1) return i18n.t("calendar.offset.tomorrow");
  if (dayOffset === -1) return i18n.t("calendar.offset.yesterday");
  return i18n.t(dayOffset > 0 ? "calendar.offset.future" : "calendar.offset.past", { count: Math.abs(dayOffset) });
}

/** The words before the home's name, in the tense of the day. */
export function getHomePrefix(dayOffset: number): string {
  if (dayOffset === 0) return i18n.t("today.tonight");
  return i18n.t(dayOffset > 0 ? "calendar.homePrefix.future" : "calendar.homePrefix.past");
}

/** The sentence that gives a switch's time and direction. Empty on a day without a switch. */
export function describeSwitch(day: DayDetails, homeNames: HomeNames, formatter: DateFormatter): string {
  if (day.switchTime === null) return "";
  return i18n.t(day.isSwitchPast ? "calendar.speech.pastSwitch" : "calendar.speech.futureSwitch", {
    time: formatter.formatTime(day.switchTime),
    previousHome: homeNames[getOtherHome(day.home)],
    home: homeNames[day.home],
  });
}

/** Everything that the detail of a day shows, as spoken sentences. */
export function describeDayDetails(
  day: DayDetails,
  formatter: DateFormatter,
  { homeNames, includesPrivateText }: SpeechContext,
): string {
  const sentences = [
    `${formatter.formatDateInContext(day.date, "long")}.`,
    `${describeDayOffset(day.dayOffset)}.`,
    `${getHomePrefix(day.dayOffset)} ${homeNames[day.home]}.`,
    describeSwitch(day, homeNames, formatter),
    day.exception && `${getExceptionLabel(day.exception, includesPrivateText)}.`,
    describeEvents(day.events, formatter, includesPrivateText),
    includesPrivateText && day.mood && `${i18n.t(`calendar.pastMood.${day.mood}`)}.`,
  ];
  return sentences.filter(Boolean).join(" ");
}

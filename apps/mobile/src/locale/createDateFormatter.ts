import { addDays, isSameYear, type IsoDate, type IsoWeekday, type TimeOfDay } from "@two-skies/core";
import { preventLineBreaks } from "./preventLineBreaks";

const DATE_STYLES = {
  /** Friday, January 15 */
  long: { weekday: "long", month: "long", day: "numeric" },
  /** Friday, January 15, 2027 */
  longWithYear: { weekday: "long", month: "long", day: "numeric", year: "numeric" },
  /** Fri, Jan 15 */
  short: { weekday: "short", month: "short", day: "numeric" },
  /** Fri, Jan 15, 2027 */
  shortWithYear: { weekday: "short", month: "short", day: "numeric", year: "numeric" },
  /** Jan 15 */
  monthDay: { month: "short", day: "numeric" },
  /** Jan 15, 2027 */
  monthDayWithYear: { month: "short", day: "numeric", year: "numeric" },
  /** January */
  month: { month: "long" },
  /** January 2027 */
  monthWithYear: { month: "long", year: "numeric" },
  weekdayLong: { weekday: "long" },
  weekdayShort: { weekday: "short" },
  weekdayNarrow: { weekday: "narrow" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const REFERENCE_SUNDAY = "2027-01-03";

type DateStyle = keyof typeof DATE_STYLES;

export type DateFormatter = {
  formatDate: (date: IsoDate, style: DateStyle) => string;
  /** Adds the year unless it is the current one. */
  formatDateInContext: (date: IsoDate, style: "long" | "short" | "monthDay") => string;
  formatWeekday: (weekday: IsoWeekday, style: Extract<DateStyle, `weekday${string}`>) => string;
  formatTime: (time: TimeOfDay) => string;
};

/** Dates and times are already local, so they are parsed and formatted in UTC, where no offset can move them. */
export function createDateFormatter(
  languageTag: string,
  uses24HourClock: boolean | null,
  today: IsoDate,
): DateFormatter {
  // Hermes on iOS passes the `calendar` option to Foundation unchanged, where the identifier is "gregorian".
  const gregorianTag = `${languageTag}-u-ca-gregory`;
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    timeZone: "UTC",
    hour: "numeric",
    minute: "2-digit",
    ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? "h23" : "h12" }),
  });

  function formatDate(date: IsoDate, style: DateStyle): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(gregorianTag, { ...DATE_STYLES[style], timeZone: "UTC" });
    return dateFormats[style].format(Date.parse(date));
  }

  return {
    formatDate,
    formatDateInContext: (date, style) => formatDate(date, isSameYear(date, today) ? style : `${style}WithYear`),
    formatWeekday: (weekday, style) => formatDate(addDays(REFERENCE_SUNDAY, weekday), style),
    formatTime: (time) => preventLineBreaks(timeFormat.format(Date.parse(`${REFERENCE_SUNDAY}T${time}:00Z`))),
  };
}

import { compareStrings } from "../compareStrings";
import type { IsoDate, TimeOfDay } from "../schemas/primitives";

export type LocalDateTime = { date: IsoDate; time: TimeOfDay };

/** Android can name a zone by its offset, which Hermes rejects as a `timeZone`. */
const FIXED_OFFSET_ZONE_PATTERN = /^GMT([+-]\d\d:\d\d)$/;

// Constructing a formatter costs far more than using one, and planning reminders converts many times in one zone.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/**
 * The wall-clock date and time of `epochMs` in the IANA zone `timeZone`. It reads plain numeric fields, because
 * time-zone libraries need Intl features that Hermes gets only from a polyfill with its own copy of the zone data.
 */
export function toLocalDateTime(epochMs: number, timeZone: string): LocalDateTime {
  const fixedOffset = FIXED_OFFSET_ZONE_PATTERN.exec(timeZone)?.[1];
  if (fixedOffset) return formatAsUtc(epochMs - Date.parse(`1970-01-01T00:00:00${fixedOffset}`));

  const [month, day, year, hour, minute] = getFormatter(timeZone).format(epochMs).split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** The instant at which the wall clock of the IANA zone `timeZone` shows `localDateTime`. */
export function toEpochMs(localDateTime: LocalDateTime, timeZone: string): number {
  const wallClockMs = parseAsUtc(localDateTime);
  // The first estimate can fall on the other side of a daylight-saving change, so the offset is read twice.
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs, timeZone);
  return wallClockMs - getOffsetMs(estimateMs, timeZone);
}

/** Moves the wall clock, without regard to daylight saving. */
export function addMinutes(localDateTime: LocalDateTime, minuteCount: number): LocalDateTime {
  return formatAsUtc(parseAsUtc(localDateTime) + minuteCount * 60_000);
}

export function compareLocalDateTimes(first: LocalDateTime, second: LocalDateTime): number {
  return compareStrings(first.date, second.date) || compareStrings(first.time, second.time);
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  return parseAsUtc(toLocalDateTime(epochMs, timeZone)) - epochMs;
}

function parseAsUtc({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

function formatAsUtc(epochMs: number): LocalDateTime {
  const isoString = new Date(epochMs).toISOString();
  return { date: isoString.slice(0, 10), time: isoString.slice(11, 16) };
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

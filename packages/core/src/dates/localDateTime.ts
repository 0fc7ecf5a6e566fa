import { TZDate, tzOffset } from "@date-fns/tz";
import type { IsoDate, TimeOfDay } from "../schemas/primitives";

export type LocalDateTime = { date: IsoDate; time: TimeOfDay };

/** The wall-clock date and time of `epochMs` in the IANA zone `timeZone`. */
export function toLocalDateTime(epochMs: number, timeZone: string): LocalDateTime {
  const offsetMs = tzOffset(timeZone, new Date(epochMs)) * 60_000;
  const isoString = new Date(epochMs + offsetMs).toISOString();
  return { date: isoString.slice(0, 10), time: isoString.slice(11, 16) };
}

/** The instant at which the wall clock of the IANA zone `timeZone` shows `date` and `time`. */
export function toEpochMs({ date, time }: LocalDateTime, timeZone: string): number {
  const fields = new Date(`${date}T${time}:00Z`);
  return new TZDate(
    fields.getUTCFullYear(),
    fields.getUTCMonth(),
    fields.getUTCDate(),
    fields.getUTCHours(),
    fields.getUTCMinutes(),
    timeZone,
  ).getTime();
}

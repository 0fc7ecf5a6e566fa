import { z } from "zod";
import type { IsoDate } from "./primitives";

type UnknownRecord = Record<string, unknown> | null;

const TIMESTAMP_PATTERN = z.regexes.datetime({});

/**
 * A list with one record for each day of use, ascending by date. Every launch validates years of these, and a
 * predicate takes less than a third of the time of `z.array(z.object())`.
 */
export function createDailyRecordsSchema<Item extends { date: IsoDate }>(
  hasValidFields: (record: NonNullable<UnknownRecord>) => boolean,
): z.ZodType<Item[]> {
  const isValidRecord = (record: UnknownRecord): boolean =>
    typeof record?.date === "string" && z.regexes.date.test(record.date) && hasValidFields(record);
  return z.custom<Item[]>((records) => Array.isArray(records) && records.every(isValidRecord), {
    error: "every record must have an ISO date and valid fields",
  });
}

export function isTimestamp(value: unknown): boolean {
  return typeof value === "string" && TIMESTAMP_PATTERN.test(value);
}

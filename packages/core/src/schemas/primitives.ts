import { z } from "zod";

export const HOMES = ["A", "B"] as const;
export const homeSchema = z.enum(HOMES);
export type Home = (typeof HOMES)[number];

/** A local calendar date such as "2027-01-15". Two values compare chronologically with `<`. */
export type IsoDate = string;
export const isoDateSchema = z.iso.date();

/** A local time such as "17:00". Two values compare chronologically with `<`. */
export type TimeOfDay = string;
export const timeOfDaySchema = z.iso.time({ precision: -1 });

/** An ISO 8601 instant in UTC such as "2027-01-15T22:00:00.000Z". */
export type Timestamp = string;
export const timestampSchema = z.iso.datetime();

/** Monday is 1. */
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export const isoWeekdaySchema = z.literal(ISO_WEEKDAYS);
export type IsoWeekday = (typeof ISO_WEEKDAYS)[number];

export const idSchema = z.string().min(1);

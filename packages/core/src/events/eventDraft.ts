import { toTimestamp } from "../dates/timestamp";
import type { CalendarEvent, RecurrenceFrequency } from "../schemas/event";
import type { IsoDate } from "../schemas/primitives";
import { validateText, type TextError } from "../schemas/textFields";
import { findSeriesIndex, getSeriesDate } from "./eventSeries";

/** `endDate` and `skippedDates` are kept while `frequency` is undefined, so setting it again restores them. */
export type EventDraft = Omit<CalendarEvent, "recurrence" | "updatedAt"> & {
  frequency?: RecurrenceFrequency;
  endDate?: IsoDate;
  skippedDates: IsoDate[];
};

type EventErrors = { title: TextError | undefined; endDate: "endsBeforeStart" | undefined };

export function toEventDraft({ recurrence, ...fields }: CalendarEvent): EventDraft {
  return { ...fields, skippedDates: [], ...recurrence };
}

export function validateEventDraft({ title, date, frequency, endDate }: EventDraft): EventErrors {
  const endsBeforeStart = frequency !== undefined && endDate !== undefined && endDate < date;
  return { title: validateText("eventTitle", title), endDate: endsBeforeStart ? "endsBeforeStart" : undefined };
}

/** The skipped dates that are still dates of the series after its start, end or frequency changed, in date order. */
export function listSkippedDates({ date, frequency, endDate, skippedDates }: EventDraft): IsoDate[] {
  if (!frequency) return [];
  const series = { date, frequency };
  return skippedDates
    .filter((skippedDate) => getSeriesDate(series, findSeriesIndex(series, skippedDate)) === skippedDate)
    .filter((skippedDate) => endDate === undefined || skippedDate <= endDate)
    .sort();
}

export function buildEvent(draft: EventDraft, epochMs: number): CalendarEvent {
  const { id, date, time, icon, remindMinutesBefore, frequency, endDate } = draft;
  return {
    id,
    title: draft.title.trim(),
    date,
    time,
    icon,
    remindMinutesBefore,
    recurrence: frequency && { frequency, endDate, skippedDates: listSkippedDates(draft) },
    updatedAt: toTimestamp(epochMs),
  };
}

import type { CalendarEvent, MonthDay } from "@two-skies/core";
import { i18n } from "@/i18n/i18n";
import type { DateFormatter } from "@/locale/createDateFormatter";

/** An estimate. Text that needs more lines than it gets ends in an ellipsis. */
const CHARACTERS_PER_LINE = 14;

export type DayNote = { kind: "switch" | "label" | "event" | "more"; text: string; maxLineCount: number };

type Day = Pick<MonthDay, "switchTime" | "exception" | "events">;

/** The texts of a printed day, in at most `lineCount` lines. */
export function listDayNotes(day: Day, lineCount: number, formatter: DateFormatter): DayNote[] {
  const notes: DayNote[] = [];
  if (day.switchTime) notes.push({ kind: "switch", text: formatter.formatTime(day.switchTime), maxLineCount: 1 });
  if (day.exception?.label) {
    const text = day.exception.label;
    const estimatedLineCount = Math.ceil(Array.from(text).length / CHARACTERS_PER_LINE);
    const maxLineCount = day.events.length > 0 ? estimatedLineCount : lineCount - notes.length;
    notes.push({ kind: "label", text, maxLineCount });
  }
  const usedLineCount = notes.reduce((sum, note) => sum + note.maxLineCount, 0);
  return [...notes, ...listEventNotes(day.events, lineCount - usedLineCount, formatter)];
}

/** The events share the lines equally. With more events than lines, the last line counts those that are left out. */
function listEventNotes(events: CalendarEvent[], lineCount: number, formatter: DateFormatter): DayNote[] {
  const visibleEvents = events.length > lineCount ? events.slice(0, lineCount - 1) : events;
  const notes = visibleEvents.map(({ time, title }): DayNote => ({
    kind: "event",
    text: time ? `${formatter.formatTime(time)} ${title}` : title,
    maxLineCount: Math.max(1, Math.floor(lineCount / events.length)),
  }));
  const hiddenCount = events.length - visibleEvents.length;
  if (hiddenCount === 0) return notes;
  return [
    ...notes,
    { kind: "more", text: i18n.t("printing.page.moreEvents", { count: hiddenCount }), maxLineCount: 1 },
  ];
}

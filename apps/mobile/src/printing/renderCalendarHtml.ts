import { OVERRIDE_STAR_PATH, renderHomeIconMarkup } from "@two-skies/artwork";
import { HOMES, type CalendarMonth, type HomeSegment, type MonthDay } from "@two-skies/core";
import escapeHtml from "escape-html";
import { i18n } from "@/i18n/i18n";
import { capitalizeText } from "@/locale/capitalizeText";
import type { DateFormatter } from "@/locale/createDateFormatter";
import type { HomeNames } from "@/profile/profileSelectors";
import { listDayNotes, type DayNote } from "./listDayNotes";
import { getNoteLineCount, renderPageStyles } from "./pageStyles";
import type { Paper } from "./paperSizes";

const STAR_MARKUP = `<svg class="star" viewBox="0 0 12 12"><path d="${OVERRIDE_STAR_PATH}"/></svg>`;

type PageOptions = { paper: Paper; homeNames: HomeNames; formatter: DateFormatter };

/** A self-contained document with one page for each of `months`. */
export function renderCalendarHtml(months: CalendarMonth[], options: PageOptions): string {
  return `<!DOCTYPE html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8">
        <title>${escapeHtml(i18n.t("printing.title"))}</title>
        <style>${renderPageStyles(options.paper)}</style>
      </head>
      <body>${months.map((month) => renderMonth(month, options)).join("")}</body>
    </html>`;
}

function renderMonth(month: CalendarMonth, options: PageOptions): string {
  const { formatDate, formatWeekday } = options.formatter;
  const weekdays = month.weekdays.map((weekday) => `<p>${escapeHtml(formatWeekday(weekday, "weekdayLong"))}</p>`);
  const weeks = Array.from({ length: month.rowCount }, (_, rowIndex) => renderWeek(month, rowIndex, options));
  return `<section class="month">
    <header>
      <h1>${escapeHtml(capitalizeText(formatDate(month.startDate, "monthWithYear")))}</h1>
      ${renderLegend(options.homeNames)}
      <div class="weekdays">${weekdays.join("")}</div>
    </header>
    ${weeks.join("")}
  </section>`;
}

function renderLegend(homeNames: HomeNames): string {
  return `<div class="legend">
    ${HOMES.map((home) => `<p>${renderHomeIconMarkup(home)}${escapeHtml(homeNames[home])}</p>`).join("")}
    <p class="marker">${STAR_MARKUP}${escapeHtml(i18n.t("calendar.specialDay"))}</p>
    <p class="marker switch">${escapeHtml(i18n.t("printing.page.switchTime"))}</p>
  </div>`;
}

function renderWeek(month: CalendarMonth, rowIndex: number, { paper, formatter }: PageOptions): string {
  const lineCount = getNoteLineCount(paper, month.rowCount);
  const segments = month.segments.filter((segment) => segment.rowIndex === rowIndex).map(renderSegment);
  const days = month.days
    .filter((day) => day.rowIndex === rowIndex)
    .map((day) => renderDay(day, listDayNotes(day, lineCount, formatter)));
  return `<div class="week">${segments.join("")}${days.join("")}</div>`;
}

function renderSegment({ home, columnIndex, dayCount }: HomeSegment): string {
  return `<div class="segment home-${home}" style="grid-column: ${columnIndex + 1} / span ${dayCount}"></div>`;
}

function renderDay(day: MonthDay, notes: DayNote[]): string {
  return `<div class="day ${day.switchTime ? "switch-day" : ""}" style="grid-column: ${day.columnIndex + 1}">
    <div class="day-header">
      <h2>${day.dayOfMonth}</h2>${day.exception ? STAR_MARKUP : ""}${renderHomeIconMarkup(day.home)}
    </div>
    ${notes.map(renderNote).join("")}
  </div>`;
}

function renderNote({ kind, text, maxLineCount }: DayNote): string {
  const className = `note ${kind} ${maxLineCount === 1 ? "single-line" : ""}`;
  return `<p class="${className}" style="-webkit-line-clamp: ${maxLineCount}">${escapeHtml(text)}</p>`;
}

import { HOME_COLORS, MARKER_COLORS } from "@two-skies/artwork";
import { childColors } from "@two-skies/ui";
import { PAPER_SIZES, type Paper } from "./paperSizes";

// All lengths are in points.
const TOP_MARGIN = 36;
/** Large enough that an A4 page still fits on one sheet when the print dialog is set to Letter. */
const BOTTOM_MARGIN = 52;
const HEADER_HEIGHT = 96;
const ROW_GAP = 4;
/** A day's borders, padding, number and home icon. */
const DAY_HEADER_HEIGHT = 44;
const NOTE_LINE_HEIGHT = 9;

/** Further apart in lightness than the tints on screen, which are nearly the same gray without color. */
const PRINT_TINTS = { A: "#FFF9E6", B: "#D9D4FF" };

/** The number of text lines that fit under a day's number in a month of `rowCount` rows. */
export function getNoteLineCount(paper: Paper, rowCount: number): number {
  const gridHeight = PAPER_SIZES[paper].height - TOP_MARGIN - BOTTOM_MARGIN - HEADER_HEIGHT;
  return Math.floor((gridHeight / rowCount - ROW_GAP - DAY_HEADER_HEIGHT) / NOTE_LINE_HEIGHT);
}

/** Each month has a fixed size and its own padding, because iOS takes page margins from expo-print and not from CSS. */
export function renderPageStyles(paper: Paper): string {
  const { width, height } = PAPER_SIZES[paper];
  return `
    @page { size: ${width}pt ${height}pt; margin: 0; }
    * { box-sizing: border-box; margin: 0; }
    body {
      color: ${childColors.text}; font-family: ui-rounded, system-ui, sans-serif;
      -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none;
    }
    svg { flex: none; }
    .month {
      display: flex; flex-direction: column; width: ${width}pt; height: ${height - BOTTOM_MARGIN}pt;
      padding: ${TOP_MARGIN}pt 26pt 0; overflow: hidden; break-inside: avoid;
    }
    .month + .month { page-break-before: always; }
    header { display: flex; flex: none; flex-direction: column; justify-content: space-between; height: ${HEADER_HEIGHT}pt; }
    h1 { font-size: 30pt; line-height: 36pt; text-align: center; }
    .legend { display: flex; justify-content: center; font-size: 12pt; line-height: 13pt; font-weight: 600; }
    .legend p { display: flex; align-items: center; margin: 0 10pt; overflow-wrap: anywhere; }
    .legend svg { width: 26pt; height: 26pt; margin-right: 5pt; }
    .legend .marker { flex: none; font-size: 9pt; font-weight: 400; }
    .legend .star { width: 13pt; height: 13pt; }
    .weekdays, .week { display: grid; grid-template-columns: repeat(7, minmax(0, 1fr)); }
    .weekdays { font-size: 10pt; font-weight: 600; text-align: center; }
    .week { flex: 1; grid-template-rows: minmax(0, 1fr); min-height: 0; margin-top: ${ROW_GAP}pt; }
    .segment, .day { grid-row: 1; }
    .segment { margin: 0 1.5pt; border: 1pt solid; border-radius: 10pt; }
    .home-A { border-color: ${HOME_COLORS.A.roof}; background: ${PRINT_TINTS.A}; }
    .home-B { border-color: ${HOME_COLORS.B.roof}; background: ${PRINT_TINTS.B}; }
    .day { margin: 4pt 0; padding: 0 4pt 0 6pt; overflow: hidden; }
    .day + .day:not(.switch-day) { border-left: 0.5pt dotted ${childColors.textMuted}; }
    .day-header { display: flex; align-items: flex-start; height: 35pt; }
    h2 { font-size: 15pt; line-height: 20pt; }
    .day-header svg { width: 32pt; height: 32pt; margin-left: auto; }
    .day-header .star { width: 11pt; height: 11pt; margin: 4pt 0 0 1pt; }
    .star { fill: ${MARKER_COLORS.override}; }
    .note {
      display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; overflow-wrap: anywhere;
      font-size: 7.5pt; line-height: ${NOTE_LINE_HEIGHT}pt;
    }
    .switch, .label, .more { font-weight: 700; }
    .label, .more { font-style: italic; }
    .single-line { display: block; white-space: nowrap; text-overflow: ellipsis; }
    .switch::before { content: "→"; margin-right: 2pt; font-weight: 700; }
    .event::before { content: "•"; margin-right: 1.5pt; color: ${MARKER_COLORS.event}; font-weight: 700; }
  `;
}

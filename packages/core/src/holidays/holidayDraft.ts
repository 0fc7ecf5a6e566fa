import type { DateRange } from "../dates/dateRange";
import { getDateParts } from "../dates/isoDate";
import { countNights, validateNightRange, type NightRangeError } from "../overrides/nightRange";
import { getOtherHome } from "../schedule/getOtherHome";
import { getHolidayNights, type HolidayTiming } from "../schedule/holidayOccurrences";
import type { Home, IsoDate } from "../schemas/primitives";
import type { HolidayAnchor, HolidayRule } from "../schemas/schedule";
import { validateText, type TextError } from "../schemas/textFields";
import { createHolidayAnchor } from "./holidayAnchors";
import { getNextHolidayNights, getOffsetFromAnchor } from "./holidayTiming";

const LEAP_CYCLE_YEARS = [2024, 2025, 2026, 2027];

/** How the anchor is entered: not at all, as a month and day, as the first night, or with every field. */
export type HolidayEntryMode = "preset" | "birthday" | "dateRange" | "custom";

export type HolidayDraft = Omit<HolidayRule, "effectiveDate" | "updatedAt"> & {
  entryMode: HolidayEntryMode;
  /** The first and last night of one occurrence, through which the parent edits the `HolidayTiming`. */
  nights: DateRange;
  isAlternating: boolean;
};

export type YearHomeField = "evenYearHome" | "oddYearHome";

type HolidayErrors = {
  label: TextError | undefined;
  nights: NightRangeError | undefined;
  oddYearHome: "noHome" | undefined;
};

export function createHolidayDraft(
  fields: Pick<HolidayDraft, "id" | "label" | "entryMode">,
  timing: HolidayTiming,
  today: IsoDate,
): HolidayDraft {
  const nights = getNextHolidayNights(timing, today);
  return { ...fields, ...timing, nights, isAlternating: true, evenYearHome: "A", oddYearHome: "B" };
}

export function toHolidayDraft(rule: HolidayRule, today: IsoDate): HolidayDraft {
  return {
    ...rule,
    entryMode: rule.lastNight ? "dateRange" : "preset",
    nights: getNextHolidayNights(rule, today),
    isAlternating: rule.evenYearHome === null || rule.evenYearHome !== rule.oddYearHome,
  };
}

/** The nights move with the anchor. Nights with an error become one night. */
export function setHolidayAnchor(draft: HolidayDraft, anchor: HolidayAnchor, today: IsoDate): HolidayDraft {
  const movedDraft = { ...draft, anchor, nightCount: validateNightRange(draft.nights) ? 1 : draft.nightCount };
  return { ...movedDraft, nights: getNextHolidayNights(movedDraft, today) };
}

export function setHolidayNights(draft: HolidayDraft, nights: DateRange): HolidayDraft {
  const { month, day } = getDateParts(nights.endDate);
  const nightCount = countNights(nights);
  const lastNight = draft.entryMode === "dateRange" && nightCount > 1 ? { month, day } : undefined;
  const hasNewFirstNight = nights.startDate !== draft.nights.startDate;
  const startOffsetDays = hasNewFirstNight
    ? getOffsetFromAnchor(draft.anchor, nights.startDate)
    : draft.startOffsetDays;
  const updatedDraft = { ...draft, nights, nightCount, lastNight, startOffsetDays };
  if (!shouldMoveAnchor(updatedDraft, hasNewFirstNight)) return updatedDraft;
  return { ...updatedDraft, anchor: createHolidayAnchor("fixed_date", nights.startDate), startOffsetDays: 0 };
}

/** Whether the first night becomes the anchor. Outside a date range, only a fixed date that the nights exclude moves. */
function shouldMoveAnchor(draft: HolidayDraft, hasNewFirstNight: boolean): boolean {
  const { anchor, entryMode, startOffsetDays, nightCount } = draft;
  if (entryMode === "dateRange") return hasNewFirstNight;
  const includesAnchor = startOffsetDays <= 0 && startOffsetDays + nightCount > 0;
  if (anchor.kind !== "fixed_date" || includesAnchor) return false;
  // A date that the parent is entering follows the first night, because its year decides even or odd.
  return (hasNewFirstNight && entryMode !== "preset") || (nightCount > 0 && shiftsInLeapYears(draft));
}

/** True if the offset from a fixed date crosses February 29, so that the first night's date differs by year. */
function shiftsInLeapYears(timing: HolidayTiming): boolean {
  const monthDays = LEAP_CYCLE_YEARS.map((year) => getHolidayNights(timing, year).startDate.slice(5));
  return new Set(monthDays).size > 1;
}

export function setHolidayAlternation(draft: HolidayDraft, isAlternating: boolean): HolidayDraft {
  if (isAlternating === draft.isAlternating) return draft;
  const home = draft.evenYearHome ?? draft.oddYearHome ?? "A";
  return { ...draft, isAlternating, evenYearHome: home, oddYearHome: isAlternating ? getOtherHome(home) : home };
}

/** Choosing the home that the other years have gives those years to the other home. */
export function setAlternatingHome(draft: HolidayDraft, field: YearHomeField, home: Home | null): HolidayDraft {
  const otherField = field === "evenYearHome" ? "oddYearHome" : "evenYearHome";
  const otherHome = home !== null && draft[otherField] === home ? getOtherHome(home) : draft[otherField];
  return { ...draft, [field]: home, [otherField]: otherHome };
}

export function validateHolidayDraft(draft: HolidayDraft): HolidayErrors {
  return {
    label: validateText("holidayLabel", draft.label),
    nights: validateNightRange(draft.nights),
    oddYearHome: draft.evenYearHome === null && draft.oddYearHome === null ? "noHome" : undefined,
  };
}

import type { DateRange } from "../dates/dateRange";
import { getDateParts } from "../dates/isoDate";
import { countNights, validateNightRange, type NightRangeError } from "../overrides/nightRange";
import { getOtherHome } from "../schedule/getOtherHome";
import type { HolidayTiming } from "../schedule/holidayOccurrences";
import type { Home, IsoDate } from "../schemas/primitives";
import type { HolidayAnchor, HolidayRule } from "../schemas/schedule";
import { validateText, type TextError } from "../schemas/textFields";
import { areAnchorsEqual, createHolidayAnchor } from "./holidayAnchors";
import { HOLIDAY_TEMPLATES } from "./holidayTemplates";
import { getNextHolidayNights, getOffsetFromAnchor } from "./holidayTiming";

/** No template has a fixed date within this distance of February 29. */
const MAX_PRESET_OFFSET_DAYS = 31;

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
    entryMode: getEntryMode(rule),
    nights: getNextHolidayNights(rule, today),
    isAlternating: rule.evenYearHome === null || rule.evenYearHome !== rule.oddYearHome,
  };
}

function getEntryMode({ anchor, lastNight }: HolidayRule): HolidayEntryMode {
  if (lastNight) return "dateRange";
  const isTemplateAnchor = Object.values(HOLIDAY_TEMPLATES).some((template) =>
    areAnchorsEqual(template.anchor, anchor),
  );
  return anchor.kind === "fixed_date" && !isTemplateAnchor ? "custom" : "preset";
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
  const updatedDraft = { ...draft, nights, nightCount, lastNight };
  const hasSameFirstNight = nights.startDate === draft.nights.startDate;
  const keepsAnchor = hasSameFirstNight && (draft.entryMode === "dateRange" || nightCount < 1);
  return keepsAnchor ? updatedDraft : anchorFirstNight(updatedDraft);
}

/**
 * A fixed date follows nights that no longer include it, because its year decides even or odd, and because an offset
 * across February 29 is a day off in a leap year. A preset keeps its date for the nights around it.
 */
function anchorFirstNight(draft: HolidayDraft): HolidayDraft {
  const { anchor, entryMode, nights, nightCount } = draft;
  const startOffsetDays = getOffsetFromAnchor(anchor, nights.startDate);
  const includesAnchor = startOffsetDays <= 0 && startOffsetDays + nightCount > 0;
  const isNearPreset = entryMode === "preset" && Math.abs(startOffsetDays) <= MAX_PRESET_OFFSET_DAYS;
  if (entryMode === "dateRange" || (anchor.kind === "fixed_date" && !includesAnchor && !isNearPreset)) {
    return { ...draft, anchor: createHolidayAnchor("fixed_date", nights.startDate), startOffsetDays: 0 };
  }
  return { ...draft, startOffsetDays };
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

import { getNextTimestamp } from "../dates/timestamp";
import type { IsoDate } from "../schemas/primitives";
import type { HolidayRule } from "../schemas/schedule";
import { areAnchorsEqual } from "./holidayAnchors";
import type { HolidayDraft } from "./holidayDraft";
import { getNextHolidayNights } from "./holidayTiming";

/**
 * A new rule applies from `today`, or from the first night of an occurrence in progress. `updatedAt` decides between
 * overlapping rules, so it advances only when the nights or the homes change.
 */
export function buildHolidayRule(
  rules: HolidayRule[],
  draft: HolidayDraft,
  today: IsoDate,
  epochMs: number,
): HolidayRule {
  const { id, anchor, startOffsetDays, nightCount, lastNight, evenYearHome, oddYearHome, startTime, endTime } = draft;
  const details = { label: draft.label.trim(), startTime, endTime };
  const stored = rules.find((rule) => rule.id === id);
  if (stored && hasSameNightsAndHomes(stored, draft)) return { ...stored, ...details };

  const { startDate } = getNextHolidayNights(draft, today);
  const effectiveDate = stored?.effectiveDate ?? today;
  const timestamps = rules.map(({ updatedAt }) => updatedAt);
  return {
    id,
    anchor,
    startOffsetDays,
    nightCount,
    lastNight,
    evenYearHome,
    oddYearHome,
    ...details,
    effectiveDate: startDate < effectiveDate ? startDate : effectiveDate,
    updatedAt: getNextTimestamp(epochMs, timestamps),
  };
}

function hasSameNightsAndHomes(rule: HolidayRule, draft: HolidayDraft): boolean {
  return (
    areAnchorsEqual(rule.anchor, draft.anchor) &&
    rule.startOffsetDays === draft.startOffsetDays &&
    rule.nightCount === draft.nightCount &&
    rule.lastNight?.month === draft.lastNight?.month &&
    rule.lastNight?.day === draft.lastNight?.day &&
    rule.evenYearHome === draft.evenYearHome &&
    rule.oddYearHome === draft.oddYearHome
  );
}

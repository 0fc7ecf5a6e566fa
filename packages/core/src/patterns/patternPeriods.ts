import { compareStrings } from "../compareStrings";
import { addDays } from "../dates/isoDate";
import type { IsoDate } from "../schemas/primitives";
import type { Pattern } from "../schemas/schedule";

export const PATTERN_STATUSES = ["current", "upcoming", "earlier"] as const;
export type PatternStatus = (typeof PATTERN_STATUSES)[number];

/** The dates that a pattern covers. The earliest pattern has no `firstDate`, and the latest has no `lastDate`. */
export type PatternPeriod = { pattern: Pattern; firstDate: IsoDate | null; lastDate: IsoDate | null };

export function sortPatterns(patterns: Pattern[]): Pattern[] {
  return [...patterns].sort((first, second) => compareStrings(first.startDate, second.startDate));
}

export function getPatternPeriod(patterns: Pattern[], pattern: Pattern): PatternPeriod {
  const hasEarlierPattern = patterns.some(({ startDate }) => startDate < pattern.startDate);
  const nextPattern = sortPatterns(patterns).find(({ startDate }) => startDate > pattern.startDate);
  return {
    pattern,
    firstDate: hasEarlierPattern ? pattern.startDate : null,
    lastDate: nextPattern ? addDays(nextPattern.startDate, -1) : null,
  };
}

export function getPatternStatus({ firstDate, lastDate }: PatternPeriod, today: IsoDate): PatternStatus {
  if (firstDate !== null && firstDate > today) return "upcoming";
  return lastDate !== null && lastDate < today ? "earlier" : "current";
}

/** The periods with `status`, nearest to `today` first. */
export function listPatternPeriods(patterns: Pattern[], status: PatternStatus, today: IsoDate): PatternPeriod[] {
  const periods = sortPatterns(patterns)
    .map((pattern) => getPatternPeriod(patterns, pattern))
    .filter((period) => getPatternStatus(period, today) === status);
  return status === "earlier" ? periods.reverse() : periods;
}

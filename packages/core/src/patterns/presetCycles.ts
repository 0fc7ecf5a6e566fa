import { getOtherHome } from "../schedule/getOtherHome";
import { WEEK_PARITIES } from "../schemas/patternPreset";
import { ISO_WEEKDAYS, type Home } from "../schemas/primitives";
import type { PatternDraft } from "./patternDraft";

export const WEEKEND_ORDINALS = [1, 2, 3, 4, 5] as const;

/** "A" is a night at the draft's `home`. For shifts, "1" is on duty, so "0" is a night at the working home. */
const CYCLE_TEMPLATES = {
  alternating_weeks: "AAAAAAABBBBBBB",
  p223: "AABBAAABBAABBB",
  p2255: "AABBAAAAABBBBB",
  p3443: "AAABBBBAAAABBB",
  p43: "AAAABBB",
  two_weeks: "AAAAAAAAAAAAAABBBBBBBBBBBBBB",
  parity_weeks: "AAAAAAABBBBBBB",
  shift_24_48: "100",
  shift_48_96: "110000",
  shift_kelly: "101010000",
  shift_4_4: "11110000",
  shift_pitman: "11001110011000",
  shift_dupont: "1111000111011100011110000000",
} as const;

/**
 * One period of the preset. A cycle starts at `anchorDate`. A week-parity preset gives the even week and then the odd
 * week, and "monthly_weekends" gives a month with five weekends.
 */
export function getPresetCycle(draft: PatternDraft): Home[] {
  switch (draft.presetId) {
    case "custom":
    case "parity_custom":
      return draft.customCycle;
    case "every_weekend":
      return buildWeek(draft, true);
    case "alternate_weekends":
      return [...buildWeek(draft, true), ...buildWeek(draft, false)];
    case "parity_weekends":
      return WEEK_PARITIES.flatMap((parity) => buildWeek(draft, parity === draft.weekendParity));
    case "monthly_weekends":
      return WEEKEND_ORDINALS.flatMap((ordinal) => buildWeek(draft, draft.weekendOrdinals.includes(ordinal)));
    case "shift_custom":
      return parseTemplate("1".repeat(draft.onDayCount) + "0".repeat(draft.offDayCount), draft.home);
    default:
      return parseTemplate(CYCLE_TEMPLATES[draft.presetId], draft.home);
  }
}

function parseTemplate(template: string, home: Home): Home[] {
  return Array.from(template, (symbol) => (symbol === "A" || symbol === "0" ? home : getOtherHome(home)));
}

/** Monday to Sunday. */
function buildWeek(
  { weekendHome, weekendWeekdays, recurringWeekdays }: PatternDraft,
  includesWeekend: boolean,
): Home[] {
  const weekdays = includesWeekend ? [...recurringWeekdays, ...weekendWeekdays] : recurringWeekdays;
  return ISO_WEEKDAYS.map((weekday) => (weekdays.includes(weekday) ? weekendHome : getOtherHome(weekendHome)));
}

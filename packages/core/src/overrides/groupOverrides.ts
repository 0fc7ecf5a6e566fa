import { compareStrings } from "../compareStrings";
import type { IsoDate } from "../schemas/primitives";
import type { Override } from "../schemas/schedule";

/** Each group starts with the override nearest to `today`. An override in progress is upcoming. */
export function groupOverrides(overrides: Override[], today: IsoDate): { upcoming: Override[]; past: Override[] } {
  return {
    upcoming: overrides
      .filter(({ endDate }) => endDate >= today)
      .sort((first, second) => compareStrings(first.startDate, second.startDate)),
    past: overrides
      .filter(({ endDate }) => endDate < today)
      .sort((first, second) => compareStrings(second.endDate, first.endDate)),
  };
}

import { getNextTimestamp } from "../dates/timestamp";
import { getOtherHome } from "../schedule/getOtherHome";
import { getHomeForDate, listScheduleDays } from "../schedule/scheduleDays";
import type { Home } from "../schemas/primitives";
import type { Override, Schedule } from "../schemas/schedule";
import { validateText, type TextError } from "../schemas/textFields";
import { countNights, validateNightRange, type NightRangeError } from "./nightRange";

export type OverrideDraft = Omit<Override, "home" | "updatedAt"> & {
  /** Undefined until the parent chooses one. */
  home?: Home;
};

type OverrideErrors = { endDate: NightRangeError | undefined; label: TextError | undefined };

export function validateOverrideDraft(draft: OverrideDraft): OverrideErrors {
  return { endDate: validateNightRange(draft), label: validateText("overrideLabel", draft.label) };
}

/** The chosen home, or else the one that changes more of the draft's nights. On a tie it changes the first night. */
export function getOverrideDraftHome(schedule: Schedule, draft: OverrideDraft): Home {
  if (draft.home) return draft.home;
  const firstHome = getHomeForDate(schedule, draft.startDate);
  const nightCount = validateNightRange(draft) ? 1 : countNights(draft);
  const otherNights = listScheduleDays(schedule, draft.startDate, nightCount).filter(({ home }) => home !== firstHome);
  return otherNights.length > nightCount / 2 ? firstHome : getOtherHome(firstHome);
}

/** `updatedAt` decides between overlapping overrides, so it advances only when the nights or the home change. */
export function buildOverride(schedule: Schedule, draft: OverrideDraft, epochMs: number): Override {
  const home = getOverrideDraftHome(schedule, draft);
  const stored = schedule.overrides.find(({ id }) => id === draft.id);
  const keepsPrecedence =
    stored?.startDate === draft.startDate && stored.endDate === draft.endDate && stored.home === home;
  const timestamps = schedule.overrides.map(({ updatedAt }) => updatedAt);
  return {
    ...draft,
    home,
    label: draft.label.trim(),
    updatedAt: keepsPrecedence ? stored.updatedAt : getNextTimestamp(epochMs, timestamps),
  };
}

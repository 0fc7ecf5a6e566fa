import { createSelector } from "@reduxjs/toolkit";
import { DEFAULT_BACKGROUND_ID, type BackgroundId, type Home } from "@two-skies/core";
import type { RootState } from "@/store/types";

export type HomeNames = Record<Home, string>;

export const selectChildName = (state: RootState): string | undefined => state.calendar.profile?.childName;

export const selectIsMuted = (state: RootState): boolean => state.calendar.profile?.muted ?? false;

export const selectBackgroundId = (state: RootState): BackgroundId =>
  state.calendar.profile?.backgroundId ?? DEFAULT_BACKGROUND_ID;

/** Both names are empty before setup. */
export const selectHomeNames = createSelector(
  [(state: RootState) => state.calendar.profile?.homeAName, (state: RootState) => state.calendar.profile?.homeBName],
  (homeAName = "", homeBName = ""): HomeNames => ({ A: homeAName, B: homeBName }),
);

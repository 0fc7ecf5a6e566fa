import type { PatternDraft } from "@two-skies/core";
import type { HomeNames } from "@/profile/profileSelectors";

export type PatternFieldProps = {
  draft: PatternDraft;
  /** A prop, because setup shows the names before they are stored. */
  homeNames: HomeNames;
  onChange: (draft: PatternDraft) => void;
};

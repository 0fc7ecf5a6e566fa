import type { StickerId } from "@two-skies/core";

import { FANTASY_DRAWINGS } from "./fantasy";
import { FOOD_DRAWINGS } from "./food";
import { FOREST_DRAWINGS } from "./forest";
import { OCEAN_DRAWINGS } from "./ocean";
import type { Drawing } from "./shapes";
import { VEHICLES_DRAWINGS } from "./vehicles";

export const DRAWINGS: Record<StickerId, Drawing> = {
  ...FOREST_DRAWINGS,
  ...OCEAN_DRAWINGS,
  ...FOOD_DRAWINGS,
  ...VEHICLES_DRAWINGS,
  ...FANTASY_DRAWINGS,
};

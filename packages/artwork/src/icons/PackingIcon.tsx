import type { PackingIconId } from "@two-skies/core";
import { memo, type ComponentType, type ReactElement } from "react";

import { SquareSvg } from "../primitives/SquareSvg";
import { Backpack } from "./packing/Backpack";
import { BeachBall } from "./packing/BeachBall";
import { Blanket } from "./packing/Blanket";
import { Charger } from "./packing/Charger";
import { Glasses } from "./packing/Glasses";
import { LunchBox } from "./packing/LunchBox";
import { MedicineBottle } from "./packing/MedicineBottle";
import { OpenBook } from "./packing/OpenBook";
import { Pajamas } from "./packing/Pajamas";
import { Raincoat } from "./packing/Raincoat";
import { Sneakers } from "./packing/Sneakers";
import { TShirt } from "./packing/TShirt";
import { Tablet } from "./packing/Tablet";
import { TeddyBear } from "./packing/TeddyBear";
import { Toothbrush } from "./packing/Toothbrush";
import { WaterBottle } from "./packing/WaterBottle";

const PACKING_DRAWINGS: Record<PackingIconId, ComponentType> = {
  teddy: TeddyBear,
  schoolBag: Backpack,
  medicine: MedicineBottle,
  charger: Charger,
  toothbrush: Toothbrush,
  pajamas: Pajamas,
  clothes: TShirt,
  shoes: Sneakers,
  coat: Raincoat,
  book: OpenBook,
  glasses: Glasses,
  waterBottle: WaterBottle,
  lunchBox: LunchBox,
  blanket: Blanket,
  tablet: Tablet,
  ball: BeachBall,
};

type PackingIconProps = { iconId: PackingIconId; size: number };

/** The decorative picture of a packing item, `size` points square. */
export const PackingIcon = memo(function PackingIcon({ iconId, size }: PackingIconProps): ReactElement {
  const Drawing = PACKING_DRAWINGS[iconId];

  return (
    <SquareSvg size={size}>
      <Drawing />
    </SquareSvg>
  );
});

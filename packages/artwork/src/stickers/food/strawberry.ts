import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillEllipses, fillPath, strokePath, type Drawing } from "../shapes";

export const strawberry: Drawing = {
  rotationDegrees: -8,
  silhouette: [
    strokePath(PALETTE.greenDark, 5, "M50,18 Q50,10 54,6"), // Stem
    fillPath(PALETTE.red, "M50,22 C72,16 90,26 88,46 C86,70 64,96 50,96 C36,96 14,70 12,46 C10,26 28,16 50,22 Z"), // Fruit
    fillPath(
      PALETTE.green,
      "M50,17 Q62,9 73,14 L67,21 Q76,24 78,31 Q66,34 59,28 Q57,36 50,40 Q43,36 41,28 Q34,34 22,31 Q24,24 33,21 L27,14 Q38,9 50,17 Z",
      1.5,
    ), // Leaves
  ],
  details: [
    fillPath(PALETTE.redDark, "M88,46 C86,70 64,96 50,96 Q42,96 33,86 C54,98 76,72 88,46 Z"), // Shade
    fillEllipses(
      PALETTE.yellowLight,
      1.5,
      2.4,
      [21, 43],
      [34, 42],
      [66, 42],
      [79, 43],
      [22, 55],
      [78, 55],
      [33, 74],
      [67, 74],
      [44, 76],
      [56, 76],
      [50, 86],
    ), // Seeds
    ...drawFace([50, 55], 22),
  ],
};

import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillCrescent, fillPath, strokePath, type Drawing } from "../shapes";

export const snail: Drawing = {
  silhouette: [
    strokePath(PALETTE.greenDark, 3, "M17,42 L12,24 M27,42 L31,24"), // Antennae
    fillCircles(PALETTE.green, 4.5, [12, 22], [31, 22]),
    fillPath(PALETTE.green, "M5,52 C5,32 39,32 39,52 L42,68 L78,72 Q90,78 96,83 Q98,88 88,88 L28,88 C8,88 9,70 5,52 Z"), // Body
    fillCircles(PALETTE.orange, 29, [64, 49]), // Shell
  ],
  details: [
    fillCrescent(PALETTE.orangeDark, 29, 29, [64, 49]),
    strokePath(
      PALETTE.cream,
      4.5,
      "M63,50 C68,54 73,47 68,42 C61,35 50,43 53,53 C57,67 78,66 82,51 C86,32 64,22 50,33",
    ), // Spiral
    strokePath(PALETTE.greenLight, 3, "M24,83 L82,83"), // Foot
    ...drawFace([22, 52], 15, { scale: 0.8 }),
  ],
};

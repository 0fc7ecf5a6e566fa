import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillPath, strokePath, type Drawing } from "../shapes";

export const snail: Drawing = {
  silhouette: [
    strokePath(PALETTE.greenDark, 3.2, "M15,40 L10,22 M27,40 L30,21"), // Antennae
    fillCircles(PALETTE.green, 4.5, [10, 20], [30, 19]),
    fillCircles(PALETTE.orange, 30, [63, 48]), // Shell
    fillPath(
      PALETTE.green,
      "M3,50 C3,27 41,27 41,50 Q38,64 50,69 L76,72 Q90,76 96,83 Q98,88 88,88 L30,88 C8,88 11,72 7,62 Q3,56 3,50 Z",
    ), // Body
  ],
  details: [
    strokePath(
      PALETTE.orangeDark,
      4.5,
      "M65,47 C70,51 75,44 70,39 C63,32 52,40 55,50 C59,64 80,63 84,48 C88,29 66,19 52,30",
    ), // Spiral
    strokePath(PALETTE.greenLight, 3, "M26,82.5 L82,82.5"), // Foot
    ...drawFace([22, 48], 16, { scale: 0.85, isMouthOpen: true }),
  ],
};

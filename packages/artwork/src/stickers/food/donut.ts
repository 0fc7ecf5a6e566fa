import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillCrescent, fillEllipses, fillPath, strokePath, type Drawing } from "../shapes";

export const donut: Drawing = {
  silhouette: [
    fillCircles(PALETTE.brownLight, 45, [50, 50]), // Dough
  ],
  details: [
    fillCrescent(PALETTE.brown, 45, 45, [50, 50]),
    fillPath(
      PALETTE.pink,
      "M50,9 C74,9 91,26 91,48 C91,60 84,60 82,68 C79,79 70,74 64,80 C55,88 49,80 41,82 C30,84 30,75 22,72 C14,69 17,62 12,57 C3,36 22,9 50,9 Z",
    ), // Icing
    fillEllipses(PALETTE.brown, 14, 13, [50, 39]), // Hole
    fillEllipses(PALETTE.white, 11, 9.5, [50, 41.5]),
    strokePath(PALETTE.white, 3, "M26,27 L30,24 M72,41 L76,44 M57,16 L61,18"), // Sprinkles
    strokePath(PALETTE.yellowLight, 3, "M40,18 L44,17 M18,47 L19,51 M78,31 L80,34"),
    strokePath(PALETTE.tealDark, 3, "M25,37 L29,39 M68,27 L70,23 M83,52 L81,55"),
    ...drawFace([50, 62], 26, { cheekColor: PALETTE.pinkDark, isMouthOpen: true }),
  ],
};

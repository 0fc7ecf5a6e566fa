import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillPath, mirrorPath, strokePath, type Drawing } from "../shapes";

export const cupcake: Drawing = {
  silhouette: [
    fillPath(PALETTE.teal, "M20,58 L80,58 L72,93 L28,93 Z", 3), // Wrapper
    fillPath(
      PALETTE.purple,
      "M18,42 C16,30 26,26 32,26 C34,12 66,12 68,26 C74,26 84,30 82,42 C96,48 90,64 76,61 Q68,67 59,62 Q50,67 41,62 Q32,67 24,61 C10,64 4,48 18,42 Z",
    ), // Frosting
    fillCircles(PALETTE.red, 8.5, [50, 12]), // Cherry
  ],
  details: [
    strokePath(PALETTE.tealDark, 2.2, mirrorPath("M25,68 L30,90 M41,88 L41.3,92")), // Pleats
    strokePath(PALETTE.purpleDark, 2.4, "M32,27 Q44,34 60,31 M19,43 Q42,52 70,45"), // Frosting folds
    strokePath(PALETTE.white, 2.6, "M30,36 L34,38 M66,37 L70,35 M47,55 L51,56 M78,52 L81,50"), // Sprinkles
    strokePath(PALETTE.yellowLight, 2.6, "M48,40 L52,39 M24,53 L28,55 M63,55 L66,53 M58,24 L61,25"),
    fillCircles(PALETTE.redLight, 2.3, [47, 9]),
    ...drawFace([50, 75], 19, { scale: 0.9, cheekColor: PALETTE.pinkLight }),
  ],
};

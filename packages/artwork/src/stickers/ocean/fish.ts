import { drawEyes } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillEllipses, fillPath, strokePath, type Drawing } from "../shapes";

export const fish: Drawing = {
  silhouette: [
    fillPath(PALETTE.orangeDark, "M70,52 Q80,34 94,32 Q95,44 89,52 Q95,60 94,72 Q80,70 70,52 Z", 2), // Tail
    fillPath(PALETTE.orangeDark, "M30,30 C36,12 58,12 66,36 Z M40,76 Q46,88 58,86 Q62,78 58,70 Z", 2), // Fins
    fillPath(PALETTE.orange, "M4,53 C8,18 62,14 80,52 C62,88 10,88 4,53 Z"), // Body
  ],
  details: [
    fillPath(
      PALETTE.cream,
      "M37,25.3 Q42,25 47,26.3 Q58,52 47,78.3 Q42,79.4 37,79.2 Q48,52 37,25.3 Z M62,32.5 L68,37 Q73,52 68,67.5 L62,72 Q68,52 62,32.5 Z",
      0.5,
    ), // Stripes
    fillPath(PALETTE.orangeDark, "M43,56 Q54,48 58,55 Q58,66 43,58 Z", 1.5), // Side fin
    fillCircles(PALETTE.white, 8, [24, 46]),
    ...drawEyes(5, [23, 46]),
    fillEllipses(PALETTE.red, 4.5, 3.2, [31, 61]), // Cheek
    strokePath(PALETTE.ink, 2, "M11,60 Q16,66 22,61"), // Mouth
  ],
};

import { drawEyes, drawOpenMouth } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillCrescent, fillEllipses, fillPath, mirrorPath, strokePath, type Drawing } from "../shapes";

export const crab: Drawing = {
  silhouette: [
    fillPath(PALETTE.white, mirrorPath("M20,34 L40,37 L44,52 L26,57 L17,46 Z")), // Closes the gaps beside the claws
    strokePath(PALETTE.redDark, 5, mirrorPath("M24,64 Q12,61 6,67 M26,73 Q16,75 12,82 M35,80 Q28,84 27,91")), // Legs
    strokePath(PALETTE.redDark, 6, mirrorPath("M28,58 Q16,52 16,40")), // Arms
    fillPath(PALETTE.red, mirrorPath("M13,13 L18,28 L25,15 C34,28 28,41 17,41 C3,41 0,22 13,13 Z"), 1.5), // Claws
    strokePath(PALETTE.red, 5, mirrorPath("M42,50 L41,40")), // Eye stalks
    fillCircles(PALETTE.red, 9, [41, 39], [59, 39]),
    fillEllipses(PALETTE.red, 32, 21, [50, 65]), // Body
  ],
  details: [
    fillCrescent(PALETTE.redDark, 32, 21, [50, 65]),
    fillCircles(PALETTE.white, 6.6, [41, 39], [59, 39]),
    ...drawEyes(3.9, [41.5, 39.5], [58.5, 39.5]),
    fillEllipses(PALETTE.redLight, 5, 3.5, [32, 63], [68, 63]), // Cheeks
    ...drawOpenMouth(15, [50, 61]),
  ],
};

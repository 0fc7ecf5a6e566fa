import { PALETTE } from "../palette";
import { fillCircles, fillPath, mirrorPath, strokePath, type Drawing } from "../shapes";

export const lollipop: Drawing = {
  rotationDegrees: 20,
  silhouette: [
    strokePath(PALETTE.creamDark, 7, "M50,60 L50,97"), // Stick
    fillPath(PALETTE.teal, mirrorPath("M48,74 L34,68 L34,82 Z"), 2), // Bow
    fillCircles(PALETTE.pinkDark, 33, [50, 35]), // Candy
  ],
  details: [
    strokePath(
      PALETTE.yellowLight,
      6,
      "M50,35 C55,30 62,37 57,44 C50,53 35,46 36,33 C38,15 63,13 71,28 C78,42 70,58 56,62",
    ), // Spirals
    strokePath(PALETTE.white, 4, "M50,26 C66,24 71,44 59,52 C44,62 24,50 26,31 C28,17 38,9 50,8"),
    fillCircles(PALETTE.tealDark, 4.5, [50, 74]), // Knot
  ],
};

import { PALETTE } from "../palette";
import { fillCircles, fillPath, mirrorPath, strokePath, type Drawing } from "../shapes";

export const lollipop: Drawing = {
  rotationDegrees: 24,
  silhouette: [
    strokePath(PALETTE.brownLight, 6.5, "M50,60 L50,98.5"), // Stick
    fillPath(PALETTE.teal, mirrorPath("M48,76 L37,71 L37,82 Z"), 2), // Bow
    fillCircles(PALETTE.pinkDark, 32, [50, 32]), // Candy
  ],
  details: [
    strokePath(
      PALETTE.yellowLight,
      4.8,
      "M50,32 A4,4 0 0 1 58,32 A12,12 0 0 1 34,32 A20,20 0 0 1 74,32 A26,26 0 0 1 50,59",
    ), // Spirals
    strokePath(PALETTE.white, 4.8, "M50,32 A4,4 0 0 1 42,32 A12,12 0 0 1 66,32 A20,20 0 0 1 26,32 A26,26 0 0 1 50,5"),
    fillCircles(PALETTE.tealDark, 4.5, [50, 76]), // Knot
  ],
};

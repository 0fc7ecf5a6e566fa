import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillEllipses, fillPath, fillRects, type Drawing } from "../shapes";

export const crown: Drawing = {
  rotationDegrees: -6,
  silhouette: [
    fillPath(PALETTE.yellowDark, "M24,56 L31,28 L48,52 Z M76,56 L69,28 L52,52 Z", 2), // Rear points
    fillPath(PALETTE.yellow, "M17,80 L9,33 L32,52 L50,20 L68,52 L91,33 L83,80 Z", 2), // Front points
    fillCircles(PALETTE.red, 6.5, [50, 16]), // Tip jewels
    fillCircles(PALETTE.teal, 5.5, [9, 29], [91, 29]),
    fillCircles(PALETTE.pink, 4, [31, 26], [69, 26]),
    fillRects(PALETTE.yellowDark, 76, 14, 6, [12, 74]), // Band
  ],
  details: [
    fillEllipses(PALETTE.red, 6, 4.5, [50, 81]), // Band jewels
    fillCircles(PALETTE.blueDark, 3.6, [34, 81], [66, 81]),
    fillCircles(PALETTE.white, 2.5, [21, 81], [79, 81]),
    ...drawFace([50, 57], 21, { isMouthOpen: true }),
  ],
};

import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillPath, fillRects, fillStars, mirrorPath, strokePath, type Drawing } from "../shapes";

export const wand: Drawing = {
  rotationDegrees: 28,
  silhouette: [
    fillRects(PALETTE.white, 24, 22, 0, [38, 46]), // Closes the gaps above the bow
    strokePath(PALETTE.purpleDark, 8, "M50,52 L50,99.5"), // Handle
    fillPath(PALETTE.pink, mirrorPath("M49,68 L38,65 L40,76 Z"), 2), // Bow
    fillStars(PALETTE.yellow, 30, [50, 31]),
  ],
  details: [
    strokePath(PALETTE.purpleLight, 2.4, "M47.5,82 L52.5,79 M47.5,90 L52.5,87 M47.5,98 L52.5,95"), // Handle stripes
    fillCircles(PALETTE.pinkDark, 4.5, [50, 69]), // Knot
    fillStars(PALETTE.white, 2.8, [50, 12], [30, 24], [70, 24]), // Sparkles
    ...drawFace([50, 30], 16, { scale: 0.85, isMouthOpen: true }),
  ],
};

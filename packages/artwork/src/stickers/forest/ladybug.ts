import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillCrescent, fillEllipses, mirrorPath, strokePath, type Drawing } from "../shapes";

export const ladybug: Drawing = {
  silhouette: [
    strokePath(PALETTE.grayDark, 4, mirrorPath("M22,48 L9,42 M18,64 L6,65 M25,80 L15,89")), // Legs
    strokePath(PALETTE.grayDark, 2.6, mirrorPath("M42,18 Q40,10 34,8")), // Antennae
    fillCircles(PALETTE.grayDark, 4, [33, 8], [67, 8]),
    fillEllipses(PALETTE.red, 36, 34, [50, 62]), // Wings
    fillEllipses(PALETTE.grayDark, 24, 20, [50, 33]), // Head
  ],
  details: [
    fillCrescent(PALETTE.redDark, 36, 34, [50, 62]),
    strokePath(PALETTE.grayDark, 2.6, "M50,50 L50,94.5"),
    fillCircles(PALETTE.grayDark, 6.5, [27, 60], [73, 60]), // Spots
    fillCircles(PALETTE.grayDark, 5.2, [37, 78], [63, 78]),
    fillCircles(PALETTE.grayDark, 3, [42, 63], [58, 63]),
    fillEllipses(PALETTE.cream, 19, 14, [50, 36]), // Face
    ...drawFace([50, 34], 17, { scale: 0.85 }),
  ],
};

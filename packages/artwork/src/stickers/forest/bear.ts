import { drawEyes } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillEllipses, fillPath, mirrorPath, strokePath, type Drawing } from "../shapes";

export const bear: Drawing = {
  silhouette: [
    fillCircles(PALETTE.brown, 12, [24, 16], [76, 16]), // Ears
    strokePath(PALETTE.brown, 13, mirrorPath("M34,66 L20,74")), // Arms
    fillEllipses(PALETTE.brown, 23, 21, [50, 74]), // Body
    fillCircles(PALETTE.brown, 11, [28, 86], [72, 86]), // Feet
    fillEllipses(PALETTE.brown, 33, 28, [50, 38]), // Head
  ],
  details: [
    fillCircles(PALETTE.brownLight, 6, [23, 15], [77, 15]), // Inner ears
    fillPath(PALETTE.brownDark, "M32,61.5 Q50,70 68,61.5 Q50,76 32,61.5 Z"), // Neck shade
    fillEllipses(PALETTE.brownLight, 11, 11, [50, 81]), // Belly
    fillCircles(PALETTE.creamDark, 5.8, [27, 87], [73, 87]), // Soles
    fillPath(PALETTE.red, mirrorPath("M48,68 L39,64 L39,73 Z"), 1.5), // Bow tie
    fillCircles(PALETTE.redDark, 3.5, [50, 68]),
    fillEllipses(PALETTE.cream, 13, 11, [50, 48]), // Muzzle
    fillEllipses(PALETTE.redLight, 5, 3.5, [27, 45], [73, 45]), // Cheeks
    ...drawEyes(3.7, [35, 35], [65, 35]),
    fillEllipses(PALETTE.ink, 4.8, 3.4, [50, 43]), // Nose
    strokePath(PALETTE.ink, 1.8, mirrorPath("M50,45 L50,50 Q47,54.5 43.5,51")), // Mouth
  ],
};

import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillPath, mirrorPath, type Drawing } from "../shapes";

export const mushroom: Drawing = {
  silhouette: [
    fillPath(PALETTE.cream, "M33,50 L67,50 C70,62 75,74 73,84 C71,97 29,97 27,84 C25,74 30,62 33,50 Z"), // Stem
    fillPath(PALETTE.red, "M50,6 C76,6 95,26 95,45 C95,60 5,60 5,45 C5,26 24,6 50,6 Z"), // Cap
    fillPath(PALETTE.green, mirrorPath("M31,93 L19,93 L13,82 L21,86 L22,77 Z"), 1.5), // Grass
  ],
  details: [
    fillPath(PALETTE.creamDark, "M31.5,55 Q50,57 68.5,55 L70.3,61 Q50,65 29.7,61 Z"), // Stem shade
    fillPath(PALETTE.redDark, "M5,45 C18,53 82,53 95,45 C95,60.5 5,60.5 5,45 Z"), // Cap rim
    fillCircles(PALETTE.white, 8, [32, 25], [70, 33]), // Spots
    fillCircles(PALETTE.white, 5, [55, 16], [49, 39], [18, 39]),
    fillCircles(PALETTE.white, 3, [85, 41]),
    ...drawFace([50, 73], 20, { isMouthOpen: true }),
  ],
};

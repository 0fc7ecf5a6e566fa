import { drawEyes } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillEllipses, fillPath, fillRects, mirrorPath, strokePath, type Drawing } from "../shapes";

export const rabbit: Drawing = {
  silhouette: [
    fillCircles(PALETTE.pinkLight, 9, [76, 82]), // Tail
    fillEllipses(PALETTE.creamDark, 22, 19, [50, 77]), // Body
    fillPath(PALETTE.creamDark, mirrorPath("M33,42 C20,26 20,3 31,3 C44,3 48,24 46,40 Z")), // Ears
    fillEllipses(PALETTE.creamDark, 31, 23, [50, 53]), // Head
    fillEllipses(PALETTE.brownLight, 10, 6, [33, 91], [67, 91]), // Feet
  ],
  details: [
    fillPath(PALETTE.pink, mirrorPath("M36,32 C28,22 28,10 32,10 C38,10 41,22 40,31 Z")), // Inner ears
    fillPath(PALETTE.brownLight, "M31,71 Q50,80 69,71 Q50,87 31,71 Z"), // Neck shade
    fillEllipses(PALETTE.cream, 8, 7, [50, 88]), // Belly
    fillEllipses(PALETTE.cream, 12, 10, [50, 62]), // Muzzle
    fillEllipses(PALETTE.redLight, 5, 3.5, [29, 60], [71, 60]), // Cheeks
    ...drawEyes(3.7, [37, 51], [63, 51]),
    fillRects(PALETTE.white, 7, 7.5, 2, [46.5, 62]), // Teeth
    strokePath(PALETTE.ink, 1.7, mirrorPath("M50,57 L50,60 Q47,65 42.5,61")), // Mouth
    fillPath(PALETTE.pinkDark, "M47.5,55 L52.5,55 L50,57.5 Z", 1.4), // Nose
    fillEllipses(PALETTE.pinkLight, 5, 3, [32, 91], [68, 91]), // Soles
  ],
};

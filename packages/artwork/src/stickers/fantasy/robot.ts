import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillPath, fillRects, mirrorPath, strokePath, type Drawing } from "../shapes";

export const robot: Drawing = {
  silhouette: [
    fillPath(PALETTE.white, "M30,48 L80,40 L88,52 L72,64 L59,93 L41,93 L30,62 Z"), // Closes the gaps at the neck, arm and legs
    strokePath(PALETTE.grayDark, 2.6, "M50,18 L50,9"), // Antenna
    fillCircles(PALETTE.red, 4.8, [50, 7]),
    strokePath(PALETTE.gray, 6.5, "M32,62 Q18,62 15,74 M68,63 Q84,64 87,52"), // Arms
    fillCircles(PALETTE.red, 6.5, [14, 77], [88, 49]), // Hands
    strokePath(PALETTE.gray, 8, mirrorPath("M41,80 L41,90")), // Legs
    fillRects(PALETTE.red, 18, 8, 4, [29, 89], [53, 89]), // Feet
    fillRects(PALETTE.yellowDark, 68, 15, 5, [16, 27]), // Ears
    fillRects(PALETTE.gray, 16, 10, 0, [42, 48]), // Neck
    fillRects(PALETTE.blueDark, 42, 29, 8, [29, 55]), // Body
    fillRects(PALETTE.blue, 56, 36, 11, [22, 16]), // Head
  ],
  details: [
    fillRects(PALETTE.blueLight, 44, 25, 8, [28, 21.5]), // Screen
    ...drawFace([50, 31.5], 21, { scale: 1.05, cheekColor: PALETTE.pink, isMouthOpen: true }),
    fillRects(PALETTE.blueLight, 28, 18, 5, [36, 60]), // Chest panel
    fillPath(PALETTE.red, "M50,76 C38,68 44,59 50,65 C56,59 62,68 50,76 Z"), // Heart
  ],
};

import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillPath, strokePath, type Drawing } from "../shapes";

export const apple: Drawing = {
  silhouette: [
    strokePath(PALETTE.brownDark, 4.5, "M50,28 Q50,16 44,8"), // Stem
    fillPath(PALETTE.green, "M51,22 C52,6 68,2 80,6 C77,20 64,26 51,22 Z"), // Leaf
    fillPath(PALETTE.red, "M50,27 C70,14 92,26 92,52 C92,78 72,102 50,92 C28,102 8,78 8,52 C8,26 30,14 50,27 Z"), // Fruit
  ],
  details: [
    fillPath(PALETTE.redDark, "M92,52 C92,78 72,102 50,92 C37,98 25,92 17,80 Q32,91 50,86 C70,92 86,74 92,52 Z"), // Shade
    strokePath(PALETTE.greenDark, 1.8, "M56,19 L71,10"), // Leaf vein
    strokePath(PALETTE.highlight, 4.5, "M17,47 Q18,35 29,31"),
    ...drawFace([50, 56], 26, { scale: 1.15, isMouthOpen: true }),
  ],
};

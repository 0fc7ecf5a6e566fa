import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillPath, strokePath, type Drawing } from "../shapes";

export const tree: Drawing = {
  silhouette: [
    fillPath(PALETTE.brown, "M42,64 L58,64 Q57,84 66,95 L34,95 Q43,84 42,64 Z", 1), // Trunk
    fillCircles(PALETTE.greenDark, 18, [23, 54], [77, 54], [40, 59], [60, 59]), // Lower foliage
    fillCircles(PALETTE.green, 19, [50, 23], [30, 30], [70, 30], [24, 47], [76, 47], [41, 51], [59, 51], [50, 40]), // Upper foliage
  ],
  details: [
    strokePath(PALETTE.brownDark, 2, "M48,81 L47,89 M54,85 L55,91"), // Bark
    strokePath(PALETTE.greenLight, 3, "M40,14 Q46,8 54,10"),
    fillCircles(PALETTE.red, 4.8, [25, 26], [73, 23], [15, 48], [85, 46], [55, 20]), // Apples
    ...drawFace([50, 42], 22, { isMouthOpen: true }),
  ],
};

import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillPath, strokePath, type Drawing } from "../shapes";

export const banana: Drawing = {
  silhouette: [
    strokePath(PALETTE.brown, 7, "M77,20 L76,9"), // Stem
    fillCircles(PALETTE.brownDark, 4, [8, 69]), // Tip
    fillPath(PALETTE.yellow, "M72,18 L82,17 C104,44 92,88 50,91 C30,92 14,84 7,73 Q5,66 13,64 C46,68 70,54 72,18 Z"), // Fruit
  ],
  details: [
    fillPath(PALETTE.yellowDark, "M82,17 C104,44 92,88 50,91 C30,92 14,84 7,73 C46,98 104,74 82,17 Z"), // Shade
    strokePath(PALETTE.yellowLight, 3, "M78,30 Q77,41 73,48"),
    ...drawFace([58, 67], 18, { scale: 0.9, isMouthOpen: true }),
  ],
};

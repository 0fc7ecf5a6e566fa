import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillPath, strokePath, type Drawing } from "../shapes";

export const pizza: Drawing = {
  rotationDegrees: 12,
  silhouette: [
    fillPath(PALETTE.yellow, "M16,24 Q50,10 84,24 L50,94 Z", 3), // Cheese
    strokePath(PALETTE.yellow, 6, "M69,54 L69,69"), // Cheese drip
    strokePath(PALETTE.brownLight, 14, "M16,21 Q50,3 84,21"), // Crust
  ],
  details: [
    strokePath(PALETTE.red, 3.5, "M18,29 Q50,13 82,29"), // Sauce
    strokePath(PALETTE.cream, 2.6, "M26,14 Q36,10 46,9.5"),
    fillCircles(PALETTE.red, 6.2, [33, 35], [64, 33], [50, 74]), // Pepperoni
    fillCircles(PALETTE.redDark, 1.2, [31, 34], [35, 37], [62, 31], [66, 35], [48, 73], [52, 76]),
    strokePath(PALETTE.greenDark, 2.6, "M47,30 L50,33 M40,64 L42,67 M58,65 L61,62"), // Peppers
    ...drawFace([50, 47], 18, { scale: 0.9, isMouthOpen: true }),
  ],
};

import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillPath, mirrorPath, strokePath, type Drawing } from "../shapes";

export const ghost: Drawing = {
  rotationDegrees: 6,
  silhouette: [
    strokePath(PALETTE.purpleLight, 13, mirrorPath("M26,56 Q14,54 10,44")), // Arms
    fillPath(
      PALETTE.purpleLight,
      "M19,40 C19,-6 81,-6 81,40 L84,84 C84,95 74,94 70,87 C66,97 55,97 50,88 C45,97 34,97 30,87 C26,94 16,95 16,84 Z",
    ), // Body
  ],
  details: [
    strokePath(PALETTE.white, 4, "M28,28 Q31,17 41,14"), // Highlight
    strokePath(PALETTE.purple, 2, "M30,85 L31,75 M50,86 L50,77 M70,85 L69,75"), // Folds
    ...drawFace([50, 39], 22, { scale: 1.35, cheekColor: PALETTE.pink, isMouthOpen: true }),
  ],
};

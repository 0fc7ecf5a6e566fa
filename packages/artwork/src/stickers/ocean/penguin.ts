import { drawEyes } from "../faceParts";
import { PALETTE } from "../palette";
import { fillEllipses, fillPath, strokePath, type Drawing } from "../shapes";

export const penguin: Drawing = {
  silhouette: [
    fillEllipses(PALETTE.orange, 11, 5.5, [36, 91], [64, 91]), // Feet
    fillPath(PALETTE.grayDark, "M24,44 Q8,56 7,72 Q18,72 26,62 Z M76,58 Q92,50 94,32 Q82,34 73,44 Z", 2), // Flippers
    fillPath(PALETTE.grayDark, "M50,4 C72,4 78,22 79,42 C88,76 76,91 50,91 C24,91 12,76 21,42 C22,22 28,4 50,4 Z"), // Body
  ],
  details: [
    fillPath(
      PALETTE.white,
      "M50,24 C56,12 72,16 72,36 L70,50 C80,76 68,86 50,86 C32,86 20,76 30,50 L28,36 C28,16 44,12 50,24 Z",
    ), // Face and belly
    strokePath(PALETTE.redDark, 8, "M65,54 L67,70"), // Scarf
    strokePath(PALETTE.red, 8, "M24,48 Q50,59 76,48"),
    ...drawEyes(3.6, [39, 31], [61, 31]),
    fillEllipses(PALETTE.redLight, 4, 3, [34, 39], [66, 39]), // Cheeks
    fillPath(PALETTE.orange, "M45,37 Q50,34 55,37 L50,42 Z", 1.5), // Beak
  ],
};

import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillPath, mirrorPath, strokePath, type Drawing } from "../shapes";

export const leaf: Drawing = {
  rotationDegrees: 14,
  silhouette: [
    strokePath(PALETTE.orangeDark, 5, "M50,74 Q50,88 46,95"), // Stem
    fillPath(
      PALETTE.orange,
      "M50,6 L59,22 L67,18 L65,42 L77,30 L80,37 L92,35 L87,51 L92,56 L72,70 L74,79 L50,76 L26,79 L28,70 L8,56 L13,51 L8,35 L20,37 L23,30 L35,42 L33,18 L41,22 Z",
      3,
    ), // Blade
  ],
  details: [
    strokePath(PALETTE.yellow, 2.4, mirrorPath("M50,18 L50,43 M50,36 L43,29 M18,45 L30,52 M24,48.5 L19,54")), // Veins
    ...drawFace([50, 55], 22, { cheekColor: PALETTE.red, isMouthOpen: true }),
  ],
};

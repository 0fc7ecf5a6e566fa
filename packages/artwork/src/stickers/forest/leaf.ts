import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillPath, mirrorPath, strokePath, type Drawing } from "../shapes";

export const leaf: Drawing = {
  rotationDegrees: 32,
  silhouette: [
    strokePath(PALETTE.greenDark, 5.5, "M50,80 Q51,94 47,102"), // Stem
    fillPath(PALETTE.green, "M50,-4 C62,10 83,26 83,53 C83,74 64,83 50,87 C36,83 17,74 17,53 C17,26 38,10 50,-4 Z", 1), // Blade
  ],
  details: [
    strokePath(
      PALETTE.greenDark,
      2.6,
      mirrorPath("M50,10 L50,40 M50,26 L40,18 M50,39 L32,28 M50,68 L50,88 M50,79 L35,71"),
    ), // Veins
    strokePath(PALETTE.greenLight, 3, "M23,50 Q23,43 26,37"),
    ...drawFace([50, 51], 24, { scale: 1.1, isMouthOpen: true }),
  ],
};

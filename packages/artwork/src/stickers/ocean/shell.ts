import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillPath, mirrorPath, strokePath, type Drawing } from "../shapes";

export const shell: Drawing = {
  silhouette: [
    fillPath(PALETTE.pinkDark, "M36,74 L64,74 L70,89 L30,89 Z", 3), // Hinge
    fillPath(
      PALETTE.pink,
      "M42,84 L9,58 C0,50 4,36 14,35 C12,22 25,14 35,19 C40,6 60,6 65,19 C75,14 88,22 86,35 C96,36 100,50 91,58 L58,84 Q50,88 42,84 Z",
    ), // Fan
  ],
  details: [
    fillPath(PALETTE.pinkLight, mirrorPath("M14,35 C12,22 25,14 35,19 L47,84 L44,82 Z")), // Ribs
    strokePath(PALETTE.highlight, 3, "M44,18 Q50,14 56,18"),
    ...drawFace([50, 52], 22, { cheekColor: PALETTE.pinkDark, isMouthOpen: true }),
  ],
};

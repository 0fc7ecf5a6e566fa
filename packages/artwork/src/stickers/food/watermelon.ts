import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillEllipses, fillPath, type Drawing } from "../shapes";

export const watermelon: Drawing = {
  rotationDegrees: -10,
  silhouette: [
    fillPath(PALETTE.greenDark, "M6,28 L94,28 C98,104 2,104 6,28 Z", 2), // Rind
  ],
  details: [
    fillPath(PALETTE.greenLight, "M10,26 L90,26 C95,98 5,98 10,26 Z", 0.2),
    fillPath(PALETTE.red, "M15,26 L85,26 C89,91 11,91 15,26 Z", 0.4), // Flesh
    fillEllipses(PALETTE.ink, 1.5, 2.5, [22, 35], [78, 35], [26, 53], [74, 53], [37, 63], [63, 63], [50, 67]), // Seeds
    ...drawFace([50, 42], 23, { scale: 1.1, isMouthOpen: true }),
  ],
};

import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillPath, mirrorPath, strokePath, type Drawing } from "../shapes";

export const carrot: Drawing = {
  rotationDegrees: 32,
  silhouette: [
    fillPath(PALETTE.greenDark, mirrorPath("M48,32 C34,28 26,16 30,6 C42,8 49,18 49,32 Z")), // Side leaves
    fillPath(PALETTE.green, "M50,32 C38,18 42,2 50,-4 C58,2 62,18 50,32 Z"), // Center leaf
    fillPath(PALETTE.orange, "M50,27 C66,27 74,33 72,48 C70,66 58,104 50,104 C42,104 30,66 28,48 C26,33 34,27 50,27 Z"), // Root
  ],
  details: [
    strokePath(PALETTE.orangeDark, 2.4, "M35,68 L44,69 M54,77 L62,76 M42,87 L49,88 M62,37 L69,38"), // Ridges
    strokePath(PALETTE.orangeLight, 3, "M34,39 Q36,34 42,33"),
    ...drawFace([50, 49], 18, { scale: 0.95, cheekColor: PALETTE.red, isMouthOpen: true }),
  ],
};

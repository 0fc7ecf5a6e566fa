import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillEllipses, fillPath, fillRects, fillStars, strokePath, type Drawing } from "../shapes";

export const mermaid: Drawing = {
  silhouette: [
    fillPath(PALETTE.red, "M42,4 C64,4 69,20 68,32 C76,42 72,58 58,57 L26,57 C10,58 8,42 16,32 C15,18 22,4 42,4 Z"), // Hair
    fillPath(PALETTE.tealDark, "M81,76 Q68,70 70,58 Q80,59 83,67 Q87,59 96,60 Q97,74 85,77 Z", 1.5), // Fin
    strokePath(PALETTE.brownLight, 6, "M34,54 L22,66 M50,54 L61,64"), // Arms
    fillRects(PALETTE.brownLight, 20, 24, 6, [32, 47]), // Torso
    fillPath(PALETTE.teal, "M31,67 Q42,71 53,67 C58,80 72,84 80,72 L86,75 C82,104 26,104 31,67 Z"), // Tail
  ],
  details: [
    fillEllipses(PALETTE.brownLight, 20, 18, [42, 31]), // Face
    fillPath(PALETTE.red, "M20,30 C16,4 66,2 64,30 Q52,27 46,17 Q36,28 20,30 Z"), // Fringe
    fillStars(PALETTE.yellow, 5.5, [59, 16]), // Hair clip
    fillRects(PALETTE.purpleDark, 21, 8, 4, [31.5, 55]), // Top
    strokePath(
      PALETTE.tealLight,
      1.7,
      "M37,76 Q40,80 43,76 Q46,80 49,76 M44,85 Q47,89 50,85 Q53,89 56,85 Q59,89 62,85",
    ), // Scales
    ...drawFace([42, 33], 17, { scale: 0.88, isMouthOpen: true }),
  ],
};

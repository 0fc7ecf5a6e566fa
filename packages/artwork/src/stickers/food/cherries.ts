import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillEllipses, fillPath, strokePath, type Drawing } from "../shapes";

export const cherries: Drawing = {
  silhouette: [
    fillPath(PALETTE.white, "M55,12 L39,28 L28,54 L48,70 L72,58 Z"), // Closes the gap between the stems
    strokePath(PALETTE.greenDark, 4, "M28,50 Q36,26 55,12 Q68,32 72,54"), // Stems
    fillPath(PALETTE.green, "M55,13 C64,0 82,2 92,14 C80,26 64,24 55,13 Z"), // Leaf
    fillEllipses(PALETTE.redDark, 24, 23, [27, 68]), // Left cherry
    fillEllipses(PALETTE.red, 24, 23, [73, 73]), // Right cherry
  ],
  details: [
    strokePath(PALETTE.greenDark, 1.8, "M60,13 L80,13"), // Leaf vein
    strokePath(PALETTE.highlight, 3, "M11,61 Q13,54 19,51 M57,66 Q59,59 65,56"),
    ...drawFace([26, 68], 16, { scale: 0.85 }),
    ...drawFace([73, 73], 16, { scale: 0.85, isMouthOpen: true }),
  ],
};

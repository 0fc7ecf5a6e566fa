import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillEllipses, fillPath, fillStars, strokePath, type Drawing } from "../shapes";

export const mermaid: Drawing = {
  silhouette: [
    fillPath(PALETTE.white, "M46,54 L62,53 L73,57 L82,74 L66,86 L46,76 Z"), // Closes the gap above the tail
    fillPath(PALETTE.pinkDark, "M38,4 C60,4 65,20 64,32 C72,42 68,56 54,56 L22,56 C6,58 4,42 12,32 C11,18 18,4 38,4 Z"), // Hair
    strokePath(PALETTE.brownLight, 6, "M29,56 L17,68 M47,56 L58,66"), // Arms
    fillPath(PALETTE.teal, "M27,68 L49,68 C56,82 76,86 81,70 L87,73 C84,104 22,104 27,68 Z"), // Tail
    fillPath(PALETTE.tealDark, "M82,74 Q71,69 73,57 Q82,58 84,65 Q88,58 96,59 Q97,72 86,75 Z", 1.5), // Fin
    fillPath(PALETTE.yellow, "M30,51 L46,51 L50,57 L47,59 L48,68 Q38,72 28,68 L29,59 L26,57 Z", 2), // Top
  ],
  details: [
    fillEllipses(PALETTE.brownLight, 5, 5, [38, 49]), // Neck
    fillEllipses(PALETTE.brownLight, 20, 18, [38, 31]), // Face
    fillPath(PALETTE.pinkDark, "M16,30 C14,4 60,2 60,30 Q48,27 42,17 Q32,28 16,30 Z"), // Fringe
    fillStars(PALETTE.yellow, 5.5, [53, 17]), // Hair clip
    strokePath(
      PALETTE.tealLight,
      1.7,
      "M33,78 Q36,82 39,78 Q42,82 45,78 M43,86 Q46,90 49,86 Q52,90 55,86 Q58,90 61,86",
    ), // Scales
    ...drawFace([38, 33], 17, { scale: 0.88, isMouthOpen: true }),
  ],
};

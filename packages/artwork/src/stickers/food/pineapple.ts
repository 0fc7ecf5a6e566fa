import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillPath, mirrorPath, strokePath, type Drawing } from "../shapes";

export const pineapple: Drawing = {
  silhouette: [
    fillPath(PALETTE.greenDark, mirrorPath("M48,38 Q30,36 22,22 Q34,20 41,26 Q33,18 33,7 Q45,11 49,24 Z"), 1.5), // Outer leaves
    fillPath(PALETTE.green, "M44,38 Q40,16 50,3 Q60,16 56,38 Z", 1.5), // Center leaf
    fillPath(PALETTE.yellow, "M50,33 C72,33 80,50 80,67 C80,88 68,97 50,97 C32,97 20,88 20,67 C20,50 28,33 50,33 Z"), // Fruit
  ],
  details: [
    fillPath(PALETTE.yellowDark, "M80,67 C80,88 68,97 50,97 C32,97 20,88 20,67 C25,99 75,99 80,67 Z"), // Shade
    strokePath(
      PALETTE.orange,
      2,
      mirrorPath(
        "M38,41 L41,45 L44,41 M28,51 L31,55 L34,51 M47,49 L50,53 M29,78 L32,82 L35,78 M47,80 L50,84 M38,86 L41,89 L44,86",
      ),
    ), // Scales
    ...drawFace([50, 63], 23, { isMouthOpen: true }),
  ],
};

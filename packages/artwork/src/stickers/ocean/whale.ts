import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillPath, strokePath, type Drawing } from "../shapes";

export const whale: Drawing = {
  silhouette: [
    strokePath(PALETTE.teal, 4.5, "M36,34 L36,22 C36,10 24,9 22,17 M36,22 C36,10 48,9 50,17"), // Spout
    fillPath(
      PALETTE.blue,
      "M4,62 C4,24 56,22 64,54 C68,66 80,62 79,46 C70,44 66,36 67,26 Q78,26 82,34 Q87,25 97,26 C99,36 95,43 89,46 C91,58 87,70 78,78 Q64,90 42,90 C22,90 10,84 6,73 Q4,68 4,62 Z",
    ), // Body and tail
  ],
  details: [
    fillPath(PALETTE.blueLight, "M6,73 C26,81 56,81 78,78 Q64,90 42,90 C22,90 10,84 6,73 Z", 0.2), // Belly
    fillPath(PALETTE.blueDark, "M51,72 Q53,84 65,82 Q66,74 61,69 Q55,68 51,72 Z", 1.5), // Flipper
    strokePath(PALETTE.highlight, 3.2, "M14,48 Q18,41 26,39"),
    ...drawFace([31, 59], 24, { scale: 1.1, cheekColor: PALETTE.pink, isMouthOpen: true }),
  ],
};

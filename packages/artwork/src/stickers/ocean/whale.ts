import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillPath, strokePath, type Drawing } from "../shapes";

export const whale: Drawing = {
  silhouette: [
    strokePath(PALETTE.teal, 4.5, "M38,32 L38,20 C38,8 26,7 24,15 M38,20 C38,8 50,7 52,15"), // Spout
    fillPath(PALETTE.blueDark, "M84,46 C72,44 68,36 69,28 Q79,28 83,35 Q87,27 96,27 C98,37 93,44 84,46 Z", 1.5), // Tail
    fillPath(PALETTE.blue, "M4,62 C4,24 62,22 68,54 C70,64 80,60 79,42 L89,42 C94,74 72,90 42,90 C18,90 4,80 4,62 Z"), // Body
  ],
  details: [
    fillPath(PALETTE.blueLight, "M6,72 C26,82 56,80 76,79 Q62,90 42,90 C24,90 11,84 6,72 Z"), // Belly
    fillPath(PALETTE.blueDark, "M50,74 Q54,87 66,84 Q66,76 61,71 Z", 1.5), // Flipper
    strokePath(PALETTE.highlight, 3.2, "M14,48 Q18,41 26,39"),
    ...drawFace([32, 59], 24, { cheekColor: PALETTE.pink, isMouthOpen: true }),
  ],
};

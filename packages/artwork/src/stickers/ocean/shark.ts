import { drawEyes } from "../faceParts";
import { PALETTE } from "../palette";
import { fillEllipses, fillPath, strokePath, type Drawing } from "../shapes";

export const shark: Drawing = {
  silhouette: [
    fillPath(PALETTE.blueDark, "M38,34 Q46,14 62,12 Q58,24 64,38 Z", 2), // Dorsal fin
    fillPath(PALETTE.blueDark, "M76,54 Q82,36 95,30 Q94,44 90,53 Q94,62 94,72 Q84,68 76,58 Z", 2), // Tail
    fillPath(PALETTE.blueDark, "M44,72 Q52,86 65,88 L61,68 Z", 2), // Side fin
    fillPath(PALETTE.blue, "M3,52 C4,24 56,18 84,51 Q86,55 82,60 C60,86 10,86 3,52 Z"), // Body
  ],
  details: [
    fillPath(PALETTE.blueLight, "M3,52 C28,54 52,68 82,60 C60,86 10,86 3,52 Z", 0.2), // Belly
    fillPath(PALETTE.ink, "M17,59 Q28,62 40,60 C37,74 21,73 17,59 Z", 1), // Mouth
    fillEllipses(PALETTE.redLight, 5.5, 2.4, [29, 68]), // Tongue
    fillPath(
      PALETTE.white,
      "M20.5,60.5 L23,64 L25.5,61.3 Z M26.5,61.4 L29,64.6 L31.5,61.5 Z M32.5,61.5 L35,64.2 L37,61.2 Z",
      0.5,
    ), // Teeth
    ...drawEyes(4.6, [26, 45]),
    fillEllipses(PALETTE.pink, 4.6, 3.2, [38, 52]), // Cheek
    strokePath(PALETTE.blueDark, 2, "M51,44 Q54,49 51,54 M58,45 Q61,49 58,54 M65,47 Q67,50 65,53"), // Gills
  ],
};

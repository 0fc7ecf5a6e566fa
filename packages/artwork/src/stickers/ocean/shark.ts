import { drawEyes } from "../faceParts";
import { PALETTE } from "../palette";
import { fillEllipses, fillPath, strokePath, type Drawing } from "../shapes";

export const shark: Drawing = {
  silhouette: [
    fillPath(PALETTE.blueDark, "M38,34 Q46,14 62,12 Q58,24 64,38 Z", 2), // Dorsal fin
    fillPath(PALETTE.blueDark, "M76,54 Q82,36 95,30 Q94,44 90,53 Q94,62 94,72 Q84,68 76,58 Z", 2), // Tail
    fillPath(PALETTE.blueDark, "M44,72 Q52,86 65,88 L61,68 Z", 2), // Side fin
    fillPath(PALETTE.blue, "M3,50 C14,24 58,24 84,51 L84,58 C62,86 12,86 3,50 Z"), // Body
  ],
  details: [
    fillPath(PALETTE.blueLight, "M4.5,55 C28,56 52,68 78,64 C56,85 14,84 4.5,55 Z"), // Belly
    fillPath(PALETTE.ink, "M14,58 Q28,61 42,57 C39,74 20,74 14,58 Z", 1), // Mouth
    fillEllipses(PALETTE.redLight, 6, 2.4, [29, 68]), // Tongue
    fillPath(
      PALETTE.white,
      "M15,58 L19,63.5 L22,60.5 L25.5,65 L28.5,61 L32,64.5 L35,60 L38,62.5 L41,57 Q28,60 15,58 Z",
    ), // Teeth
    ...drawEyes(4, [27, 46]),
    fillEllipses(PALETTE.pink, 4.2, 3, [39, 51]), // Cheek
    strokePath(PALETTE.blueDark, 2, "M51,46 Q54,51 51,56 M58,47 Q61,51 58,56 M65,49 Q67,52 65,55"), // Gills
  ],
};

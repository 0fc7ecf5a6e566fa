import { drawEyes } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillEllipses, fillPath, fillStars, strokePath, type Drawing } from "../shapes";

export const unicorn: Drawing = {
  silhouette: [
    fillCircles(PALETTE.purple, 13, [74, 42], [83, 76]), // Mane
    fillCircles(PALETTE.teal, 12, [81, 58]),
    fillCircles(PALETTE.pink, 13, [63, 27], [78, 85]),
    fillPath(PALETTE.yellow, "M31,29 L25,4 L43,23 Z", 1.5), // Horn
    fillPath(
      PALETTE.purpleLight,
      "M42,22 C64,20 72,40 73,58 Q74,78 78,92 Q56,101 36,92 Q42,80 41,70 C28,76 8,74 7,58 C6,48 18,44 23,36 Q30,23 42,22 Z",
    ), // Head and neck
    fillPath(PALETTE.purpleLight, "M52,26 Q54,13 63,10 Q68,20 63,31 Z", 2), // Ear
    fillPath(PALETTE.pinkDark, "M25,34 C26,20 46,16 55,26 C52,38 42,38 38,32 Q32,38 25,34 Z"), // Forelock
  ],
  details: [
    fillPath(PALETTE.pink, "M57,26 Q57,18 62,15 Q64,21 61,28 Z"), // Inner ear
    strokePath(PALETTE.yellowDark, 1.7, "M27,14 L32,12 M29,21 L37,17"), // Horn ridges
    fillPath(PALETTE.pinkLight, "M15,45 C26,48 31,62 27,72.6 C16,72 7.5,67 7,58 Q7,51 15,45 Z"), // Muzzle
    fillCircles(PALETTE.pinkDark, 1.7, [14, 56]), // Nostril
    strokePath(PALETTE.ink, 1.9, "M15,65 Q21,68 25,63 M44,45 L48,42 M45,48 L49,47"), // Mouth and lashes
    ...drawEyes(4.3, [40, 48]),
    fillEllipses(PALETTE.pink, 5.5, 4, [47, 59]), // Cheek
    fillStars(PALETTE.yellow, 5, [58, 81]),
  ],
};

import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillPath, strokePath, type Drawing } from "../shapes";

export const jellyfish: Drawing = {
  rotationDegrees: 8,
  silhouette: [
    fillPath(PALETTE.white, "M24,52 L76,52 L77,82 L63,86 L50,90 L35,86 L23,81 Z"), // Closes the gaps between the tentacles
    strokePath(PALETTE.purple, 5.5, "M24,52 C16,64 30,70 21,84 M50,54 C43,68 57,78 49,94 M76,52 C70,64 84,70 77,84"), // Outer and center tentacles
    strokePath(PALETTE.pink, 5.5, "M37,54 C30,66 43,74 35,89 M63,54 C57,66 70,74 63,89"), // Inner tentacles
    fillCircles(PALETTE.tealDark, 8, [19, 51], [34.5, 53], [50, 54], [65.5, 53], [81, 51]), // Frill
    fillPath(PALETTE.teal, "M11,46 C10,-8 90,-8 89,46 C88,56 12,56 11,46 Z"), // Bell
  ],
  details: [
    strokePath(PALETTE.highlight, 3.6, "M21,28 Q25,17 36,13"),
    fillCircles(PALETTE.tealLight, 2.8, [66, 15], [75, 23]),
    ...drawFace([50, 33], 24, { scale: 1.1, cheekColor: PALETTE.pinkLight }),
  ],
};

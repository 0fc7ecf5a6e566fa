import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillPath, strokePath, type Drawing } from "../shapes";

export const jellyfish: Drawing = {
  rotationDegrees: 8,
  silhouette: [
    strokePath(PALETTE.purple, 5.5, "M24,52 C16,64 30,70 21,84 M50,54 C43,68 57,78 49,94 M76,52 C70,64 84,70 77,84"), // Outer and center tentacles
    strokePath(PALETTE.teal, 5.5, "M37,54 C30,66 43,74 35,89 M63,54 C57,66 70,74 63,89"), // Inner tentacles
    fillCircles(PALETTE.pinkDark, 8, [19, 51], [34.5, 53], [50, 54], [65.5, 53], [81, 51]), // Frill
    fillPath(PALETTE.pink, "M11,46 C10,-8 90,-8 89,46 C88,56 12,56 11,46 Z"), // Bell
  ],
  details: [
    strokePath(PALETTE.highlight, 3.6, "M21,28 Q25,17 36,13"),
    fillCircles(PALETTE.pinkLight, 2.8, [66, 15], [75, 23]),
    ...drawFace([50, 33], 24, { scale: 1.1, cheekColor: PALETTE.pinkDark }),
  ],
};

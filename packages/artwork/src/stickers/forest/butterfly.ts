import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillEllipses, fillPath, mirrorPath, strokePath, type Drawing } from "../shapes";

export const butterfly: Drawing = {
  rotationDegrees: -10,
  silhouette: [
    fillPath(PALETTE.white, "M39,12 L61,12 L68,30 L50,44 L32,30 Z"), // Closes the gaps around the antennae
    fillPath(PALETTE.purple, mirrorPath("M48,52 C26,46 8,60 13,77 C19,95 44,88 48,66 Z")), // Lower wings
    fillPath(PALETTE.pink, mirrorPath("M48,46 C40,20 18,10 8,20 C-2,34 10,62 48,58 Z")), // Upper wings
    strokePath(PALETTE.grayDark, 2.4, mirrorPath("M47,30 Q46,18 40,13")), // Antennae
    fillCircles(PALETTE.pinkDark, 4, [39, 12], [61, 12]),
    fillEllipses(PALETTE.yellowDark, 7, 22, [50, 62]), // Body
    fillCircles(PALETTE.yellow, 13, [50, 38]), // Head
  ],
  details: [
    fillCircles(PALETTE.pinkLight, 9.5, [21, 35], [79, 35]), // Wing spots
    fillCircles(PALETTE.pinkDark, 4.8, [21, 35], [79, 35]),
    fillCircles(PALETTE.purpleLight, 7.5, [28, 72], [72, 72]),
    fillCircles(PALETTE.purpleDark, 3.5, [28, 72], [72, 72]),
    strokePath(PALETTE.orangeDark, 2, "M45,58 Q50,61 55,58 M45,66 Q50,69 55,66 M46,74 Q50,76 54,74"), // Stripes
    ...drawFace([50, 37], 11, { scale: 0.7 }),
  ],
};

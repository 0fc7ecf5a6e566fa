import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillPath, fillRects, mirrorPath, strokePath, type Drawing } from "../shapes";

export const rocket: Drawing = {
  rotationDegrees: 35,
  silhouette: [
    fillPath(PALETTE.orange, "M37,76 C34,90 44,98 50,105 C56,98 66,90 63,76 Z"), // Flame
    fillPath(PALETTE.red, mirrorPath("M32,50 Q15,60 18,83 L36,72 Z"), 2), // Fins
    fillRects(PALETTE.grayDark, 28, 10, 3, [36, 70]), // Nozzle
    fillPath(PALETTE.blueLight, "M50,-4 C76,14 76,50 67,73 L33,73 C24,50 24,14 50,-4 Z"), // Body
  ],
  details: [
    fillPath(PALETTE.yellow, "M43,80 Q42,89 50,96 Q58,89 57,80 Z"), // Inner flame
    fillPath(PALETTE.red, "M50,-4 Q63,5 68,20 Q50,15 32,20 Q37,5 50,-4 Z"), // Nose cone
    fillCircles(PALETTE.blueDark, 15, [50, 39]), // Porthole
    fillCircles(PALETTE.white, 11.5, [50, 39]),
    ...drawFace([50, 37.5], 10, { scale: 0.6 }),
    fillPath(PALETTE.blue, "M30,64 L70,64 L67,73 L33,73 Z"), // Band
    strokePath(PALETTE.red, 5, "M50,61 L50,77"), // Center fin
  ],
};

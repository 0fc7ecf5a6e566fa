import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillCrescent, fillEllipses, fillPath, fillRects, strokePath, type Drawing } from "../shapes";

export const submarine: Drawing = {
  silhouette: [
    fillRects(PALETTE.white, 14, 26, 0, [78, 49]), // Closes the gap beside the propeller
    strokePath(PALETTE.tealDark, 6, "M46,30 L46,17 Q46,13 41,13 L35,13"), // Periscope
    fillEllipses(PALETTE.teal, 3.5, 6, [33, 13]),
    fillRects(PALETTE.orange, 28, 20, 6, [32, 26]), // Tower
    strokePath(PALETTE.grayDark, 5, "M82,62 L92,62"), // Propeller
    fillEllipses(PALETTE.red, 4.5, 9, [92, 53], [92, 71]),
    fillPath(PALETTE.orange, "M66,46 L80,38 L80,86 L66,78 Z", 2), // Fins
    fillEllipses(PALETTE.yellow, 41, 25, [44, 62]), // Hull
  ],
  details: [
    fillCrescent(PALETTE.yellowDark, 41, 25, [44, 62]),
    fillCircles(PALETTE.orangeDark, 8, [51, 60], [70, 60]), // Portholes
    fillCircles(PALETTE.blueLight, 5.4, [51, 60], [70, 60]),
    fillCircles(PALETTE.white, 1.7, [49.5, 58], [68.5, 58]),
    ...drawFace([24, 59], 15, { scale: 0.85, isMouthOpen: true }),
  ],
};

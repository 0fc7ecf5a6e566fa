import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillPath, fillRects, strokePath, type Drawing } from "../shapes";

export const excavator: Drawing = {
  silhouette: [
    fillRects(PALETTE.white, 48, 12, 0, [7, 64]), // Closes the gaps beside the turntable
    strokePath(PALETTE.yellowDark, 9, "M50,56 L66,17 L88,38"), // Boom
    fillPath(PALETTE.grayDark, "M86,38 C102,46 97,68 78,67 L70,62 L76,61 L71,56 L78,55 Z", 1.5), // Bucket
    fillRects(PALETTE.grayDark, 32, 10, 2, [18, 66]), // Turntable
    fillPath(PALETTE.yellow, "M7,50 L21,50 L21,27 L42,27 Q47,27 48,33 L54,54 L54,66 L7,66 Z", 3), // Cab
    fillRects(PALETTE.grayDark, 62, 20, 10, [3, 73]), // Track
  ],
  details: [
    fillCircles(PALETTE.gray, 5.5, [14, 83], [27.5, 83], [41, 83], [54, 83]), // Rollers
    fillPath(PALETTE.blueLight, "M27,32 L41,32 L45,46 L27,46 Z", 2), // Window
    strokePath(PALETTE.white, 2.2, "M31,41 L36,36"),
    fillCircles(PALETTE.grayDark, 2.3, [66, 18], [86, 36]), // Pivots
    strokePath(PALETTE.yellowDark, 2, "M9,55 L16,55 M9,61 L16,61"), // Vents
    ...drawFace([37, 56], 15, { scale: 0.8 }),
  ],
};

import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillPath, fillRects, strokePath, type Drawing } from "../shapes";
import { drawWheels } from "./wheels";

export const fireTruck: Drawing = {
  silhouette: [
    fillPath(PALETTE.white, "M8,28 L58,13 L70,26 L68,44 L11,44 Z"), // Closes the gaps in the ladder
    strokePath(
      PALETTE.gray,
      3.2,
      "M7,28 L59,12 M10,38 L62,22 M15,26 L18,35 M25,23 L28,32 M35,20 L38,29 M45,17 L48,26 M54,14 L57,23",
    ), // Ladder
    fillRects(PALETTE.grayDark, 14, 10, 3, [14, 36]), // Ladder base
    fillRects(PALETTE.blue, 12, 13, 5, [69, 21]), // Siren
    fillRects(PALETTE.red, 62, 33, 5, [4, 42]), // Body
    fillPath(PALETTE.red, "M64,30 L80,30 Q87,30 90,38 L96,54 L96,75 L58,75 L58,36 Q58,30 64,30 Z"), // Cab
    fillRects(PALETTE.gray, 96, 8, 4, [2, 70]), // Bumper
    ...drawWheels(PALETTE.yellow, 11.5, [24, 79], [75, 79]),
  ],
  details: [
    fillPath(PALETTE.blueLight, "M66,38 L81,38 L86,50 L66,50 Z", 2), // Window
    fillRects(PALETTE.white, 54, 4, 0, [4, 61]), // Stripe
    fillCircles(PALETTE.yellow, 9, [45, 55]), // Hose reel
    fillCircles(PALETTE.yellowDark, 5.8, [45, 55]),
    fillCircles(PALETTE.redDark, 2.6, [45, 55]),
    fillRects(PALETTE.redDark, 21, 9, 2.5, [10, 47]), // Locker
    ...drawFace([77, 58], 15, { scale: 0.7 }),
  ],
};

import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillEllipses, fillPath, fillRects, strokePath, type Drawing } from "../shapes";
import { drawWheels } from "./wheels";

export const car: Drawing = {
  silhouette: [
    fillPath(
      PALETTE.red,
      "M4,62 Q4,48 16,46 C20,28 28,19 46,19 C64,19 70,30 76,44 Q96,46 96,62 L96,68 Q96,74 90,74 L10,74 Q4,74 4,68 Z",
    ), // Body
    fillRects(PALETTE.redDark, 96, 9, 4.5, [2, 66]), // Bumper
    ...drawWheels(PALETTE.grayLight, 12.5, [25, 74], [75, 74]),
  ],
  details: [
    fillPath(PALETTE.blueLight, "M25,43 Q28,28 42,27 L42,43 Z M50,27 Q63,28 67,43 L50,43 Z", 2), // Windows
    strokePath(PALETTE.white, 2.2, "M32,39 L37,33 M54,38 L57,34"),
    fillEllipses(PALETTE.yellow, 4, 5, [90, 57]), // Headlight
    fillRects(PALETTE.orangeLight, 5, 8, 2.5, [5, 54]), // Tail light
    ...drawFace([50, 54], 18, { scale: 0.85 }),
  ],
};

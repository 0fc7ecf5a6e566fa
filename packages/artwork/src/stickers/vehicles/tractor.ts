import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillEllipses, fillPath, fillRects, strokePath, type Drawing } from "../shapes";
import { drawWheels } from "./wheels";

export const tractor: Drawing = {
  silhouette: [
    strokePath(PALETTE.grayDark, 4.5, "M76,46 L76,28 Q76,23 81,22"), // Exhaust
    fillRects(PALETTE.green, 52, 30, 9, [42, 44]), // Hood
    fillPath(PALETTE.green, "M20,18 L52,18 L57,68 L16,68 Z", 2), // Cab
    fillRects(PALETTE.yellow, 48, 8, 4, [12, 11]), // Roof
    strokePath(
      PALETTE.grayDark,
      6,
      "M29,45 L29,91 M6,68 L52,68 M13,52 L45,84 M13,84 L45,52 M20,47 L38,89 M38,47 L20,89 M8,59 L50,77 M8,77 L50,59",
    ), // Tread
    ...drawWheels(PALETTE.yellow, 23, [29, 68]),
    ...drawWheels(PALETTE.yellow, 13.5, [79, 80]),
  ],
  details: [
    fillPath(PALETTE.blueLight, "M26,25 L47,25 L49,39 L25,37 Z", 2), // Window
    strokePath(PALETTE.white, 2.2, "M31,33 L36,28"),
    fillEllipses(PALETTE.yellowLight, 2.5, 4, [91, 55]), // Headlight
    ...drawFace([72, 54], 14, { scale: 0.8 }),
  ],
};

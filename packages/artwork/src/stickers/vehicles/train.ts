import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillPath, fillRects, strokePath, type Drawing } from "../shapes";
import { drawWheels } from "./wheels";

export const train: Drawing = {
  silhouette: [
    fillCircles(PALETTE.blueLight, 7, [74, 17], [81, 11], [90, 10]), // Steam
    fillPath(PALETTE.grayDark, "M69,46 L66,27 L82,27 L79,46 Z", 1.5), // Chimney
    fillRects(PALETTE.yellow, 22, 6, 3, [63, 23]),
    fillRects(PALETTE.teal, 54, 32, 14, [38, 42]), // Boiler
    fillRects(PALETTE.red, 34, 48, 3, [9, 27]), // Cab
    fillRects(PALETTE.blueDark, 44, 9, 4.5, [4, 22]), // Roof
    fillPath(PALETTE.yellowDark, "M82,70 L88,70 L96,85 L82,85 Z", 2), // Cowcatcher
    fillRects(PALETTE.blueDark, 84, 9, 4, [5, 69]), // Chassis
    ...drawWheels(PALETTE.yellow, 16, [26, 77]),
    ...drawWheels(PALETTE.yellow, 10, [54, 83], [74, 83]),
  ],
  details: [
    fillRects(PALETTE.blueLight, 20, 18, 5, [16, 36]), // Window
    strokePath(PALETTE.white, 2.2, "M21,47 L27,41"),
    fillRects(PALETTE.yellow, 4, 27, 0, [48, 42]), // Boiler band
    ...drawFace([72, 54], 16, { scale: 0.85, isMouthOpen: true }),
  ],
};

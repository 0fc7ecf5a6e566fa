import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillEllipses, fillPath, fillRects, strokePath, type Drawing } from "../shapes";
import { drawWheels } from "./wheels";

export const bus: Drawing = {
  silhouette: [
    fillRects(PALETTE.red, 10, 8, 3, [62, 15]), // Roof light
    fillPath(PALETTE.yellow, "M13,20 L72,20 Q82,20 83,30 L85,48 Q97,50 97,60 L97,74 L3,74 L3,30 Q3,20 13,20 Z"), // Body
    fillRects(PALETTE.yellowDark, 96, 8, 4, [2, 68]), // Bumper
    ...drawWheels(PALETTE.grayLight, 11.5, [23, 76], [77, 76]),
  ],
  details: [
    fillRects(PALETTE.blueLight, 15, 18, 4, [8, 27], [26, 27], [44, 27]), // Windows
    fillRects(PALETTE.blueLight, 16, 18, 4, [62, 27]),
    strokePath(PALETTE.white, 2, "M12,37 L17,32 M30,37 L35,32 M48,37 L53,32 M66,37 L71,32"),
    strokePath(PALETTE.grayDark, 2.2, "M8,52 L27,52 M8,58 L27,58"), // Stripes
    fillEllipses(PALETTE.white, 3, 4, [92, 59]), // Headlight
    ...drawFace([52, 54], 19, { scale: 0.9, isMouthOpen: true }),
  ],
};

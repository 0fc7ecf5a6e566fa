import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillCrescent, fillEllipses, fillPath, strokePath, type Drawing } from "../shapes";

export const helicopter: Drawing = {
  silhouette: [
    fillPath(PALETTE.white, "M25,70 L51,70 L53,86 L23,86 Z"), // Closes the gap above the skid
    strokePath(PALETTE.grayDark, 4, "M25,72 L23,86 M51,72 L53,86 M8,83 Q10,87 16,87 L64,87"), // Skid
    strokePath(PALETTE.grayDark, 5, "M40,32 L40,15"), // Rotor mast
    fillEllipses(PALETTE.gray, 18, 4.2, [22, 14], [58, 14]), // Rotor
    fillCircles(PALETTE.red, 5, [40, 13]),
    fillPath(PALETTE.tealDark, "M58,47 L88,45 L88,49 L58,62 Z", 2), // Tail
    fillCircles(PALETTE.grayLight, 10, [87, 45]), // Tail rotor
    fillEllipses(PALETTE.teal, 31, 25, [35, 53]), // Cabin
  ],
  details: [
    fillCrescent(PALETTE.tealDark, 31, 25, [35, 53]),
    fillPath(PALETTE.blueLight, "M13,45 Q19,34 33,34 L33,45 Z M41,34.5 Q52,36 57,45 L41,45 Z", 2), // Windows
    strokePath(PALETTE.white, 2.2, "M23,42 L27,38"),
    strokePath(PALETTE.grayDark, 3, "M82,40 L92,50 M92,40 L82,50"), // Tail blades
    fillCircles(PALETTE.red, 2.8, [87, 45]),
    ...drawFace([35, 56], 20, { scale: 0.95, isMouthOpen: true }),
  ],
};

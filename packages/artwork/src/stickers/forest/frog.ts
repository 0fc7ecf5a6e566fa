import { drawEyes } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillEllipses, fillPath, mirrorPath, strokePath, type Drawing } from "../shapes";

export const frog: Drawing = {
  silhouette: [
    fillPath(PALETTE.greenDark, mirrorPath("M34,90 C12,94 2,74 11,66 C19,60 32,70 36,80 Z")), // Hind legs
    fillEllipses(PALETTE.greenDark, 14, 5.5, [20, 89], [80, 89]), // Feet
    fillEllipses(PALETTE.green, 25, 22, [50, 70]), // Body
    fillCircles(PALETTE.green, 15, [29, 23], [71, 23]), // Eye sockets
    fillEllipses(PALETTE.green, 41, 24, [50, 44]), // Head
  ],
  details: [
    fillEllipses(PALETTE.greenLight, 14, 11, [50, 80]), // Belly
    strokePath(PALETTE.green, 8, mirrorPath("M32,72 L35,89")), // Front legs
    fillCircles(PALETTE.white, 9.5, [29, 23], [71, 23]),
    ...drawEyes(5.5, [30, 24], [70, 24]),
    fillEllipses(PALETTE.redLight, 6, 4.2, [21, 47], [79, 47]), // Cheeks
    fillCircles(PALETTE.greenDark, 1.3, [46, 37], [54, 37]), // Nostrils
    fillPath(PALETTE.ink, "M33,45 Q50,49 67,45 C63,63 37,63 33,45 Z", 1), // Mouth
    fillEllipses(PALETTE.redLight, 7.5, 3.2, [50, 55.5]), // Tongue
  ],
};

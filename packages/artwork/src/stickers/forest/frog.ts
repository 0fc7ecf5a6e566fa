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
    fillPath(PALETTE.greenDark, "M26,63.5 Q50,72 74,63.5 L74.8,67 Q50,76 25.2,67 Z"), // Neck shade
    fillEllipses(PALETTE.greenLight, 11, 8.5, [50, 82.5]), // Belly
    strokePath(PALETTE.green, 5, mirrorPath("M33,78 L33,87 L27,91 M33,87 L33,92 M33,87 L39,91")), // Front legs
    fillCircles(PALETTE.white, 9.5, [29, 23], [71, 23]),
    ...drawEyes(5.5, [30, 24], [70, 24]),
    fillEllipses(PALETTE.redLight, 6, 4.2, [21, 47], [79, 47]), // Cheeks
    fillCircles(PALETTE.greenDark, 1.3, [46, 37], [54, 37]), // Nostrils
    fillPath(PALETTE.ink, "M33,45 Q50,49 67,45 C63,63 37,63 33,45 Z", 1), // Mouth
    fillEllipses(PALETTE.redLight, 7.5, 3.2, [50, 55.5]), // Tongue
  ],
};

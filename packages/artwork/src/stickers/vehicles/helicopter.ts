import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillCrescent, fillEllipses, fillPath, strokePath, type Drawing } from "../shapes";

export const helicopter: Drawing = {
  silhouette: [
    fillPath(PALETTE.white, "M30,72 L64,72 L64,86 L30,86 Z"), // Closes the gap above the skid
    strokePath(PALETTE.grayDark, 4, "M30,72 L29,86 M62,70 L64,86 M12,82 Q14,87 20,87 L74,87"), // Skid
    strokePath(PALETTE.grayDark, 5, "M43,30 L43,16"), // Rotor mast
    fillEllipses(PALETTE.gray, 19, 4.2, [23, 16], [63, 16]), // Rotor
    fillCircles(PALETTE.red, 5, [43, 15]),
    fillPath(PALETTE.orange, "M64,44 L88,42 L88,48 L64,64 Z", 2), // Tail
    strokePath(PALETTE.gray, 4.5, "M82,35 L94,53 M94,35 L82,53"), // Tail rotor
    fillEllipses(PALETTE.orange, 34, 25, [40, 52]), // Cabin
  ],
  details: [
    fillCrescent(PALETTE.orangeDark, 34, 25, [40, 52]),
    fillPath(PALETTE.blueLight, "M13,49 Q17,35 35,33 L35,49 Z", 2), // Windshield
    strokePath(PALETTE.white, 2.2, "M23,44 L28,39"),
    fillCircles(PALETTE.red, 3.4, [88, 44]),
    ...drawFace([51, 53], 16, { scale: 0.85, cheekColor: PALETTE.red, isMouthOpen: true }),
  ],
};

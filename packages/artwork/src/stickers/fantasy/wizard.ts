import { drawEyes, drawOpenMouth } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillEllipses, fillPath, fillStars, strokePath, type Drawing } from "../shapes";

export const wizard: Drawing = {
  silhouette: [
    fillPath(PALETTE.white, "M58,38 L87,36 L87,94 L58,94 Z"), // Closes the gap beside the staff
    strokePath(PALETTE.brown, 4.5, "M87,44 L87,94"), // Staff
    fillCircles(PALETTE.teal, 8.5, [87, 36]),
    fillPath(PALETTE.purpleDark, "M28,58 L58,58 L70,94 L16,94 Z", 2), // Robe
    strokePath(PALETTE.purpleDark, 11, "M58,66 L78,71 M28,66 L15,75"), // Sleeves
    fillCircles(PALETTE.creamDark, 5.5, [86, 71], [11, 78]), // Hands
    fillPath(PALETTE.grayLight, "M22,42 L64,42 C70,64 56,80 43,89 C30,80 16,64 22,42 Z"), // Beard
    fillPath(PALETTE.purpleDark, "M24,35 Q32,8 48,4 Q60,2 66,13 L56,13 L62,35 Z", 1.5), // Hat
    fillEllipses(PALETTE.purple, 33, 6, [43, 36]), // Brim
  ],
  details: [
    fillPath(PALETTE.creamDark, "M26,41 Q43,43 60,41 C62,64 24,64 26,41 Z"), // Face
    fillEllipses(PALETTE.redLight, 3.2, 2.4, [30, 53], [56, 53]), // Cheeks
    ...drawEyes(2.9, [35, 48], [51, 48]),
    ...drawOpenMouth(7, [43, 62]),
    fillPath(PALETTE.white, "M43,55 Q35,53 29,61 Q38,65 43,59 Q48,65 57,61 Q51,53 43,55 Z"), // Moustache
    fillEllipses(PALETTE.redLight, 3.5, 3, [43, 54]), // Nose
    fillStars(PALETTE.yellow, 5.5, [44, 20]),
    fillStars(PALETTE.yellow, 3, [25, 87], [61, 87]),
    fillCircles(PALETTE.tealLight, 2.8, [84.5, 33.5]),
  ],
};

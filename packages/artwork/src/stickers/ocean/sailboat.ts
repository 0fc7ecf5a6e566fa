import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillPath, strokePath, type Drawing } from "../shapes";

export const sailboat: Drawing = {
  silhouette: [
    fillPath(PALETTE.white, "M48,20 L14,62 L22,72 L80,72 L86,60 Z"), // Closes the gaps around the sails
    fillPath(PALETTE.red, "M49,4 L64,8.5 L49,13 Z", 1.2), // Flag
    strokePath(PALETTE.brownDark, 3.5, "M48,5 L48,70"), // Mast
    fillPath(PALETTE.yellow, "M54,19 Q82,34 86,60 L54,60 Z", 2), // Mainsail
    fillPath(PALETTE.teal, "M42,25 L42,60 L13,60 Z", 2), // Jib
    fillPath(PALETTE.red, "M9,69 L91,69 Q86,86 72,88 L28,88 Q14,86 9,69 Z", 2), // Hull
    strokePath(PALETTE.blue, 8, "M8,90 Q15,84 22,89 Q29,94 36,89 Q43,84 50,89 Q57,94 64,89 Q71,84 78,89 Q85,94 92,88"), // Wave
  ],
  details: [
    fillCircles(PALETTE.white, 3.3, [34, 76], [50, 76], [66, 76]), // Portholes
    strokePath(PALETTE.tealLight, 3.5, "M29,44 L41,44 M21,54 L41,54"), // Jib stripes
    ...drawFace([67, 46], 13, { scale: 0.72 }),
  ],
};

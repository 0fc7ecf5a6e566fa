import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillPath, fillRects, strokePath, type Drawing } from "../shapes";

export const sailboat: Drawing = {
  silhouette: [
    fillPath(PALETTE.white, "M42,24 L13,60 L14,72 L86,72 L86,60 L54,19 Z"), // Closes the gaps around the sails
    fillPath(PALETTE.red, "M49,4 L64,8.5 L49,13 Z", 1.2), // Flag
    strokePath(PALETTE.brownDark, 3.5, "M48,5 L48,70"), // Mast
    fillPath(PALETTE.yellow, "M54,19 Q82,34 86,60 L54,60 Z", 2), // Mainsail
    fillPath(PALETTE.teal, "M42,25 L42,60 L13,60 Z", 2), // Jib
    fillPath(PALETTE.red, "M8,71 L92,71 Q86,91 70,93 L30,93 Q14,91 8,71 Z", 2), // Hull
    fillRects(PALETTE.blueDark, 94, 7, 3.5, [3, 67]), // Deck
  ],
  details: [
    fillCircles(PALETTE.blueLight, 4.3, [33, 83], [50, 83], [67, 83]), // Portholes
    strokePath(PALETTE.tealLight, 3.5, "M29,44 L41,44 M21,54 L41,54"), // Jib stripes
    ...drawFace([67, 46], 13, { scale: 0.72 }),
  ],
};

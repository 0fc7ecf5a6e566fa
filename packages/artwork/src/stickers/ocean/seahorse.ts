import { drawEyes, drawSmile } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillEllipses, fillPath, strokePath, type Drawing } from "../shapes";

export const seahorse: Drawing = {
  silhouette: [
    fillCircles(PALETTE.white, 8, [50, 82]), // Closes the curl of the tail
    fillPath(PALETTE.pink, "M62,50 L80,42 Q86,54 79,66 L62,62 Z", 2), // Fin
    fillPath(PALETTE.orange, "M38,12 L42,4 L49,9 L57,5 L60,13 L69,14 L66,22 L72,28 L62,34 Z", 2), // Crest
    strokePath(PALETTE.yellow, 9, "M59,66 C66,86 54,95 44,92 C34,89 36,78 44,80"), // Tail
    strokePath(PALETTE.yellow, 11, "M36,30 L18,33"), // Snout
    fillEllipses(PALETTE.yellowDark, 4, 7.5, [15, 33]),
    fillCircles(PALETTE.yellow, 18, [47, 27]), // Head
    fillPath(PALETTE.yellow, "M44,40 C24,52 30,72 52,74 Q57,76 57,82 L65,79 C70,62 68,46 62,32 Z"), // Body
  ],
  details: [
    fillPath(PALETTE.cream, "M41,45 C27,55 34,70 50,73 C54,62 51,50 41,45 Z"), // Belly
    strokePath(PALETTE.yellowDark, 1.8, "M36,53 L46,52 M35,60 L49,59 M40,67 L50,66"),
    strokePath(PALETTE.pinkDark, 1.8, "M71,52 L78,49 M71,59 L78,61"), // Fin rays
    ...drawEyes(4, [44, 25]),
    fillEllipses(PALETTE.redLight, 4.5, 3.2, [52, 34]), // Cheek
    drawSmile(7, [39, 35]),
  ],
};

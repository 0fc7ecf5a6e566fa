import { drawEyes } from "../faceParts";
import { PALETTE } from "../palette";
import { fillEllipses, fillPath, mirrorPath, strokePath, type Drawing } from "../shapes";

export const dragon: Drawing = {
  silhouette: [
    fillPath(PALETTE.white, "M20,42 L80,42 L70,62 L30,62 Z"), // Closes the gaps above the wings
    fillPath(PALETTE.white, "M66,66 L92,66 L92,80 L70,88 Z"), // Closes the gap above the tail
    fillPath(PALETTE.purple, mirrorPath("M34,62 Q24,42 5,42 Q2,56 5,68 Q12,63 16,72 Q23,67 30,76 Z"), 2), // Wings
    fillPath(PALETTE.green, "M62,92 Q86,96 92,80 L87,78 Q80,85 66,78 Z"), // Tail
    fillPath(PALETTE.orange, "M84,79 L94,72 L95,85 Z", 1.5),
    fillPath(PALETTE.yellow, mirrorPath("M32,20 Q24,14 26,4 Q32,11 41,13 Z"), 1.5), // Horns
    fillPath(PALETTE.orange, "M45,13 L50,5 L55,13 Z", 1.5), // Crest
    fillEllipses(PALETTE.green, 21, 22, [50, 73]), // Body
    fillEllipses(PALETTE.greenDark, 10, 6, [34, 91], [66, 91]), // Feet
    fillEllipses(PALETTE.green, 26, 22, [50, 33]), // Head
  ],
  details: [
    fillEllipses(PALETTE.yellowLight, 12, 15, [50, 77]), // Belly
    strokePath(PALETTE.yellowDark, 1.6, "M41,71 L59,71 M40,78 L60,78 M43,85 L57,85"),
    strokePath(PALETTE.purpleDark, 1.8, mirrorPath("M8,46 L16,65 M8,46 L26,63")), // Wing ribs
    strokePath(PALETTE.greenDark, 6, mirrorPath("M33,67 L38,72")), // Arms
    fillEllipses(PALETTE.greenLight, 20, 12, [50, 46]), // Snout
    fillEllipses(PALETTE.greenDark, 1.8, 2.3, [44, 40], [56, 40]), // Nostrils
    fillPath(PALETTE.white, mirrorPath("M40,48 L42,54 L45,50 Z"), 0.5), // Fangs
    strokePath(PALETTE.ink, 1.9, "M38,46 Q50,54 62,46"), // Mouth
    ...drawEyes(4, [38, 28], [62, 28]),
    fillEllipses(PALETTE.redLight, 3.8, 2.8, [29, 36], [71, 36]), // Cheeks
  ],
};

import { drawEyes } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillEllipses, fillPath, fillRects, strokePath, type Drawing } from "../shapes";

export const dinosaur: Drawing = {
  silhouette: [
    fillPath(PALETTE.orange, "M42,50 L48,39 L54,46 L62,38 L66,48 L76,44 L76,55 L84,55 L80,64 Z", 2), // Back plates
    fillRects(PALETTE.tealDark, 12, 20, 5, [39, 73], [69, 72]), // Far legs
    fillPath(
      PALETTE.teal,
      "M4,23 C4,12 14,6 25,6 C38,6 43,16 42,28 L42,48 C58,44 72,50 79,61 Q88,66 95,55 C100,70 88,81 74,82 L38,84 C20,78 21,56 23,36 C12,36 4,33 4,23 Z",
    ), // Body
    fillRects(PALETTE.teal, 14, 22, 6, [27, 73], [56, 73]), // Near legs
  ],
  details: [
    fillCircles(PALETTE.tealDark, 4, [52, 58], [65, 62]), // Spots
    fillCircles(PALETTE.tealDark, 2.5, [56, 68], [44, 65], [74, 69]),
    strokePath(PALETTE.tealLight, 4, "M27,44 Q25,58 29,67"), // Throat
    fillCircles(PALETTE.white, 1.6, [30.5, 91], [34, 92], [37.5, 91], [59.5, 91], [63, 92], [66.5, 91]), // Toes
    ...drawEyes(3.8, [25, 18]),
    fillCircles(PALETTE.tealDark, 1.3, [10, 19]), // Nostril
    fillEllipses(PALETTE.pink, 4.2, 3, [33, 26]), // Cheek
    strokePath(PALETTE.ink, 1.9, "M11,27 Q18,32 24,27"), // Mouth
  ],
};

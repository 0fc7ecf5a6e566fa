import { drawEyes } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillEllipses, fillPath, strokePath, type Drawing } from "../shapes";

export const hedgehog: Drawing = {
  silhouette: [
    fillEllipses(PALETTE.brown, 7, 5, [36, 84], [68, 84]), // Feet
    fillPath(
      PALETTE.brownDark,
      "M26,44 L23,28 L35,30 L38,16 L48,24 L57,13 L63,25 L76,19 L77,32 L90,32 L86,44 L96,50 L88,58 L95,68 L85,71 L86,80 L40,80 Z",
      2,
    ), // Spines
    fillPath(
      PALETTE.creamDark,
      "M7,60 C18,58 20,40 34,40 C50,40 54,54 55,64 Q70,68 78,80 C60,86 36,86 24,78 Q12,72 7,64 Z",
    ), // Face and belly
    fillCircles(PALETTE.ink, 4.5, [8, 61]), // Nose
  ],
  details: [
    strokePath(
      PALETTE.brownLight,
      2.6,
      "M44,34 L46,29 M57,36 L61,31 M69,41 L74,37 M63,51 L69,48 M77,53 L83,51 M69,62 L75,62",
    ), // Spine tips
    fillCircles(PALETTE.creamDark, 6.5, [49, 45]), // Ear
    fillCircles(PALETTE.redLight, 3.3, [49.5, 45]),
    ...drawEyes(3.7, [30, 57]),
    fillEllipses(PALETTE.redLight, 5, 3.6, [39, 66]), // Cheek
    strokePath(PALETTE.ink, 1.9, "M19,69 Q24,73 29,69"), // Mouth
  ],
};

import { drawEyes } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillEllipses, fillPath, mirrorPath, strokePath, type Drawing } from "../shapes";

export const owl: Drawing = {
  silhouette: [
    strokePath(PALETTE.brown, 7, "M10,90 L90,90"), // Branch
    fillPath(PALETTE.purpleDark, mirrorPath("M24,40 C6,46 2,66 9,78 C18,76 26,70 30,60 Z")), // Wings
    fillPath(
      PALETTE.purple,
      "M20,8 Q29,15 37,15 Q50,12 63,15 Q71,15 80,8 C84,24 82,40 81,56 C80,78 68,87 50,87 C32,87 20,78 19,56 C18,40 16,24 20,8 Z",
      2,
    ), // Body
  ],
  details: [
    fillEllipses(PALETTE.purpleLight, 20, 16, [50, 71]), // Belly
    strokePath(PALETTE.purple, 2, "M38,66 Q42,71 46,66 M54,66 Q58,71 62,66 M46,74 Q50,79 54,74"), // Feathers
    fillCircles(PALETTE.purpleDark, 16, [35, 36], [65, 36]), // Eye rings
    fillCircles(PALETTE.white, 12.5, [35, 36], [65, 36]),
    ...drawEyes(6.5, [37, 36], [63, 36]),
    fillPath(PALETTE.yellowDark, "M45.5,47 Q50,44 54.5,47 L50,55 Z", 1.6), // Beak
    strokePath(PALETTE.yellowDark, 4, mirrorPath("M35,85 L35,90 M39.5,85 L39.5,91 M44,86 L44,90")), // Claws
  ],
};

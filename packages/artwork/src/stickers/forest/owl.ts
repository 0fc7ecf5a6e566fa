import { drawEyes } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillEllipses, fillPath, mirrorPath, strokePath, type Drawing } from "../shapes";

export const owl: Drawing = {
  silhouette: [
    fillPath(PALETTE.white, "M24,72 L76,72 L74,90 L26,90 Z"), // Closes the gaps above the branch
    strokePath(PALETTE.brown, 7, "M22,90 L78,90"), // Branch
    fillPath(PALETTE.purpleDark, mirrorPath("M24,40 C10,42 4,54 5,68 C16,69 26,66 30,58 Z"), 1.5), // Wings
    fillPath(
      PALETTE.purple,
      "M20,8 Q29,15 37,15 Q50,12 63,15 Q71,15 80,8 C84,24 82,40 81,56 C80,78 68,87 50,87 C32,87 20,78 19,56 C18,40 16,24 20,8 Z",
      2,
    ), // Body
  ],
  details: [
    fillEllipses(PALETTE.purpleLight, 20, 16, [50, 71]), // Belly
    strokePath(PALETTE.purple, 2, "M38,65 Q42,71 46,65 Q50,71 54,65 Q58,71 62,65 M42,74 Q46,80 50,74 Q54,80 58,74"), // Feathers
    fillCircles(PALETTE.purpleDark, 16, [35, 36], [65, 36]), // Eye rings
    fillCircles(PALETTE.white, 12.5, [35, 36], [65, 36]),
    ...drawEyes(6.5, [37, 36], [63, 36]),
    fillPath(PALETTE.yellowDark, "M45.5,47 Q50,44 54.5,47 L50,55 Z", 1.6), // Beak
    strokePath(PALETTE.yellowDark, 4, mirrorPath("M35,85 L35,90 M39.5,85 L39.5,91 M44,86 L44,90")), // Claws
  ],
};

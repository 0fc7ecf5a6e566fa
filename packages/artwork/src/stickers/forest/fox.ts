import { drawEyes, drawSmile } from "../faceParts";
import { PALETTE } from "../palette";
import { fillEllipses, fillPath, type Drawing } from "../shapes";

export const fox: Drawing = {
  silhouette: [
    fillPath(PALETTE.white, "M56,62 L80,51 L88,56 L72,78 L56,78 Z"), // Closes the gap beside the tail
    fillPath(PALETTE.orangeDark, "M56,94 C84,99 102,80 93,52 C78,56 74,72 58,74 Z"), // Tail
    fillPath(PALETTE.orange, "M31,58 C24,70 22,82 25,90 Q27,95 34,95 L54,95 Q61,95 63,90 C66,82 64,70 57,58 Z"), // Body
    fillPath(PALETTE.orange, "M14,36 Q11,18 16,7 Q30,11 37,22 Z M74,36 Q77,18 72,7 Q58,11 51,22 Z", 3), // Ears
    fillPath(PALETTE.orange, "M44,17 C64,17 76,28 83,48 C76,62 58,69 44,69 C30,69 12,62 5,48 C12,28 24,17 44,17 Z"), // Head
  ],
  details: [
    fillPath(PALETTE.cream, "M93,52 Q97,65 94.5,75 L89,70 L85,74 L82,67 L75,65 Q83,55 93,52 Z", 0.6), // Tail tip
    fillPath(PALETTE.brownDark, "M17,26 Q16,18 18,13 Q24,15 28,20 Z M71,26 Q72,18 70,13 Q64,15 60,20 Z", 1), // Inner ears
    fillPath(PALETTE.orangeDark, "M27.5,65 L60.5,65 L62,70 Q44,77 26,70 Z"), // Neck shade
    fillPath(PALETTE.cream, "M35,73 Q44,74.5 53,73 Q51,82 44,87 Q37,82 35,73 Z"), // Chest
    fillPath(PALETTE.cream, "M5,48 C20,40 36,46 44,57 C52,46 68,40 83,48 C76,62 58,69 44,69 C30,69 12,62 5,48 Z", 0.2), // Muzzle
    fillEllipses(PALETTE.brownDark, 7, 4.5, [34, 91], [54, 91]), // Paws
    fillEllipses(PALETTE.redLight, 4.5, 3, [22, 53], [66, 53]), // Cheeks
    ...drawEyes(3.8, [30, 41], [58, 41]),
    fillEllipses(PALETTE.ink, 4.2, 3.2, [44, 55]), // Nose
    drawSmile(8, [44, 61]),
  ],
};

import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillEllipses, fillPath, fillRects, strokePath, type Drawing } from "../shapes";

export const turtle: Drawing = {
  silhouette: [
    fillPath(PALETTE.green, "M84,62 L96,66 L84,71 Z", 1.5), // Tail
    fillRects(PALETTE.green, 16, 22, 8, [33, 63], [67, 63]), // Legs
    strokePath(PALETTE.green, 16, "M20,50 Q24,64 38,64"), // Neck
    fillPath(PALETTE.tealDark, "M29,64 C28,10 90,10 89,64 Z"), // Shell
    fillEllipses(PALETTE.green, 18, 17, [20, 41]), // Head
    fillRects(PALETTE.yellow, 66, 10, 5, [26, 61]), // Shell rim
  ],
  details: [
    fillPath(
      PALETTE.teal,
      "M54,37 L65,37 L70,46 L65,56 L54,56 L49,46 Z M54,31 L52,28 Q60,25 67,28 L65,31 Z M71,34 L73,32 Q79,37 81,43 L76,43 Z M76,50 L83,50 L85,56 L72,56 Z M43,50 L47,56 L36,56 L39,50 Z M48,34 L43,43 L41,42 L42,36 L46,32 Z",
      1.5,
    ), // Shell plates
    fillCircles(PALETTE.greenLight, 1.6, [37, 80], [41, 81.5], [45, 80], [71, 80], [75, 81.5], [79, 80]), // Toes
    ...drawFace([19, 40], 15, { scale: 0.85 }),
  ],
};

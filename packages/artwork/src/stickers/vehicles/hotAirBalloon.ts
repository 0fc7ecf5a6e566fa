import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillPath, fillRects, mirrorPath, strokePath, type Drawing } from "../shapes";

export const hotAirBalloon: Drawing = {
  silhouette: [
    fillPath(PALETTE.white, "M38,66 L62,66 L59,83 L41,83 Z"), // Closes the gap between the ropes
    strokePath(PALETTE.brownDark, 2, mirrorPath("M38,67 L41,82")), // Ropes
    fillRects(PALETTE.brown, 22, 16, 5, [39, 81]), // Basket
    fillRects(PALETTE.brownDark, 26, 5, 2.5, [37, 79]),
    fillPath(
      PALETTE.blueDark,
      "M50,3 C74,3 87,18 87,34 C87,50 70,60 63,69 L37,69 C30,60 13,50 13,34 C13,18 26,3 50,3 Z",
    ), // Envelope
    fillRects(PALETTE.red, 30, 6, 3, [35, 66]), // Skirt
  ],
  details: [
    fillPath(PALETTE.teal, "M50,3 C84,6 84,42 59,66 L41,66 C16,42 16,6 50,3 Z"), // Panels
    fillPath(PALETTE.tealLight, "M50,3 C73,10 72,42 55,66 L45,66 C28,42 27,10 50,3 Z"),
    strokePath(PALETTE.brownLight, 1.7, "M43,88 L57,88 M44,92.5 L56,92.5"), // Basket weave
    ...drawFace([50, 33], 16, { scale: 0.9, isMouthOpen: true }),
  ],
};

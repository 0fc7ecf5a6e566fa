import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillEllipses, fillPath, type Drawing } from "../shapes";

export const watermelon: Drawing = {
  rotationDegrees: -14,
  silhouette: [
    fillPath(PALETTE.greenDark, "M4,32 L96,32 C96,96 4,96 4,32 Z", 2), // Rind
  ],
  details: [
    fillPath(PALETTE.greenLight, "M8,30 L92,30 C93,89 7,89 8,30 Z"),
    fillPath(PALETTE.red, "M13,30 L87,30 C87,82 13,82 13,30 Z"), // Flesh
    fillEllipses(PALETTE.ink, 1.6, 2.6, [22, 38], [78, 38], [33, 37], [67, 37], [36, 60], [64, 60], [50, 63]), // Seeds
    ...drawFace([50, 44], 19, { scale: 0.95, isMouthOpen: true }),
  ],
};

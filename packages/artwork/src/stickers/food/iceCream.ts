import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillEllipses, fillPath, strokePath, type Drawing } from "../shapes";

export const iceCream: Drawing = {
  rotationDegrees: 10,
  silhouette: [
    fillPath(PALETTE.brownLight, "M31,60 L69,60 L50,96 Z", 2), // Cone
    fillCircles(PALETTE.red, 6.5, [50, 9]), // Cherry
    fillEllipses(PALETTE.teal, 20, 17, [50, 29]), // Top scoop
    fillPath(
      PALETTE.pink,
      "M25,54 C22,24 78,24 75,54 C82,62 72,69 65,64 Q58,71 50,65 Q42,71 35,64 C28,69 18,62 25,54 Z",
    ), // Bottom scoop
  ],
  details: [
    strokePath(PALETTE.brown, 1.7, "M39,72 L55,86 M51,71 L59,78 M61,72 L45,86 M49,71 L41,78"), // Waffle pattern
    strokePath(PALETTE.highlight, 2.8, "M36,26 Q37,20 43,18"),
    fillCircles(PALETTE.redLight, 1.8, [48, 7]),
    ...drawFace([50, 48], 19, { scale: 0.95, cheekColor: PALETTE.pinkDark, isMouthOpen: true }),
  ],
};

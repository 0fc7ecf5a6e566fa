import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillPath, strokePath, type Drawing } from "../shapes";

export const iceCream: Drawing = {
  rotationDegrees: 10,
  silhouette: [
    fillPath(PALETTE.brownLight, "M31,58 L69,58 L50,96 Z", 2), // Cone
    fillPath(PALETTE.pink, "M23,44 C18,2 82,2 77,44 C88,52 78,65 68,58 Q60,69 50,60 Q40,69 32,58 C22,65 12,52 23,44 Z"), // Scoop
    fillCircles(PALETTE.red, 7, [50, 9]), // Cherry
  ],
  details: [
    fillPath(
      PALETTE.brownDark,
      "M26,27 Q31,16 43,13.2 Q50,20 57,13.2 Q69,16 74,27 Q70,33 65,27 Q61,23 58,28 Q52,36 47,28 Q43,22 38,28 Q32,35 26,27 Z",
    ), // Sauce
    strokePath(PALETTE.brown, 1.7, "M37,68 L54,85 M49,68 L58,77 M63,68 L46,85 M51,68 L42,77"), // Waffle pattern
    fillCircles(PALETTE.redLight, 2, [47.5, 7]),
    ...drawFace([50, 42], 22, { cheekColor: PALETTE.pinkDark, isMouthOpen: true }),
  ],
};

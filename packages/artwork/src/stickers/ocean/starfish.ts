import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillPath, type Drawing } from "../shapes";

export const starfish: Drawing = {
  rotationDegrees: -8,
  silhouette: [
    fillPath(
      PALETTE.redLight,
      "M50,5 C58,5 60,26 65,32 C72,36 93,31 96,39 C98,47 78,55 75,62 C74,70 85,87 78,92 C71,97 58,79 50,79 C42,79 29,97 22,92 C15,87 26,70 25,62 C22,55 2,47 4,39 C7,31 28,36 35,32 C40,26 42,5 50,5 Z",
    ), // Body
  ],
  details: [
    fillCircles(PALETTE.cream, 2.8, [50, 30], [75, 43], [25, 43], [66, 73], [34, 73]), // Spots
    fillCircles(PALETTE.cream, 2.1, [50, 21], [83, 41.5], [17, 41.5], [71, 80], [29, 80]),
    fillCircles(PALETTE.cream, 1.4, [50, 14], [89, 40], [11, 40], [75, 86], [25, 86]),
    ...drawFace([50, 50], 19, { scale: 1.05, cheekColor: PALETTE.red, isMouthOpen: true }),
  ],
};

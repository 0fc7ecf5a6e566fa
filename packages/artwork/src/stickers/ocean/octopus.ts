import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillPath, mirrorPath, strokePath, type Drawing } from "../shapes";

export const octopus: Drawing = {
  silhouette: [
    fillPath(PALETTE.white, mirrorPath("M50,46 L12,49 L9,68 L21,87 L38,91 L50,86 Z")), // Closes the gaps between the arms
    strokePath(PALETTE.purpleDark, 9, mirrorPath("M32,52 C20,60 8,56 8,45 M42,62 C36,80 30,90 20,88")), // Rear arms
    strokePath(PALETTE.purple, 10, mirrorPath("M34,58 C28,72 14,77 8,68 M45,62 C46,76 46,88 38,92")), // Front arms
    fillPath(PALETTE.purple, "M50,5 C86,5 88,48 70,64 Q50,76 30,64 C12,48 14,5 50,5 Z"), // Head
  ],
  details: [
    fillCircles(PALETTE.purpleLight, 3.8, [63, 17]), // Spots
    fillCircles(PALETTE.purpleLight, 2.3, [71, 24], [62, 26]),
    fillCircles(
      PALETTE.pinkLight,
      1.7,
      [13, 73],
      [21, 73],
      [28, 68],
      [87, 73],
      [79, 73],
      [72, 68],
      [44, 79],
      [42, 87],
      [56, 79],
      [58, 87],
    ), // Suckers
    ...drawFace([50, 42], 24, { scale: 1.15, cheekColor: PALETTE.pink, isMouthOpen: true }),
  ],
};

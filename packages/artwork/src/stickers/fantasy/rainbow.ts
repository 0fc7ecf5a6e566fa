import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillPath, type Drawing } from "../shapes";

export const rainbow: Drawing = {
  silhouette: [
    fillPath(PALETTE.red, "M6,66 C3,2 97,2 94,66 L65,66 C66,43 34,43 35,66 Z"), // Outer band
    fillCircles(PALETTE.blueLight, 11, [13, 73], [24, 66], [33, 73], [23, 75], [87, 73], [76, 66], [67, 73], [77, 75]), // Clouds
  ],
  details: [
    fillPath(PALETTE.orange, "M12,64 C11,11 89,11 88,64 L65,64 C64,44 36,44 35,64 Z"), // Inner bands
    fillPath(PALETTE.yellow, "M17,64 C16,18 84,18 83,64 L65,64 C64,44 36,44 35,64 Z"),
    fillPath(PALETTE.green, "M22,64 C21,25 79,25 78,64 L65,64 C64,44 36,44 35,64 Z"),
    fillPath(PALETTE.blue, "M27,64 C26,32 74,32 73,64 L65,64 C64,44 36,44 35,64 Z"),
    fillPath(PALETTE.purple, "M31.5,64 C31,38.5 69,38.5 68.5,64 L64,64 C64,45 36,45 36,64 Z"),
    fillCircles(PALETTE.blueLight, 11, [13, 73], [24, 66], [33, 73], [23, 75], [87, 73], [76, 66], [67, 73], [77, 75]), // Clouds
    ...drawFace([23, 71], 13, { scale: 0.72, cheekColor: PALETTE.pink }),
    ...drawFace([77, 71], 13, { scale: 0.72, cheekColor: PALETTE.pink, isMouthOpen: true }),
  ],
};

import { drawEyes } from "../faceParts";
import { PALETTE } from "../palette";
import { fillCircles, fillEllipses, fillPath, strokePath, type Drawing } from "../shapes";

export const airplane: Drawing = {
  rotationDegrees: -14,
  silhouette: [
    fillPath(PALETTE.redDark, "M44,40 L36,19 L44,19 L64,40 Z", 3), // Far wing
    fillPath(PALETTE.red, "M12,42 L11,24 L17,24 L31,42 Z", 3), // Tail fin
    fillPath(PALETTE.blue, "M8,45 Q7,41 12,41 Q30,38 68,35 C86,35 98,46 98,56 C98,66 84,69 66,69 C36,69 14,64 8,45 Z"), // Fuselage
    fillPath(PALETTE.red, "M38,61 L56,61 L36,84 L27,84 Z", 3), // Near wing
  ],
  details: [
    fillCircles(PALETTE.white, 4, [30, 49], [42, 48.5], [54, 48]), // Windows
    fillPath(PALETTE.blueLight, "M74,40 Q85,41 90,48 L76,48 Z", 1.5), // Windshield
    ...drawEyes(3.6, [74, 55]),
    fillEllipses(PALETTE.pink, 4, 2.8, [69, 62]), // Cheek
    strokePath(PALETTE.ink, 1.9, "M81,60 Q86,64 91,58"), // Mouth
  ],
};

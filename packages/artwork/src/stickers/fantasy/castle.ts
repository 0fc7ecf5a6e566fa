import { PALETTE } from "../palette";
import { fillCircles, fillPath, fillRects, mirrorPath, strokePath, type Drawing } from "../shapes";

export const castle: Drawing = {
  silhouette: [
    fillRects(PALETTE.white, 56, 24, 0, [22, 37]), // Closes the gaps between the towers
    strokePath(PALETTE.brownDark, 2, "M50,18 L50,4"), // Flag
    fillPath(PALETTE.yellow, "M51,4 L63,7.5 L51,11 Z", 1),
    fillRects(PALETTE.pink, 22, 34, 0, [39, 34]), // Keep
    fillPath(PALETTE.purpleDark, "M36,35 L50,15 L64,35 Z", 2),
    fillPath(
      PALETTE.pinkLight,
      "M24,54 L34,54 L34,60 L39,60 L39,54 L47,54 L47,60 L53,60 L53,54 L61,54 L61,60 L66,60 L66,54 L76,54 L76,94 L24,94 Z",
    ), // Wall
    fillRects(PALETTE.pink, 21, 48, 3, [7, 46], [72, 46]), // Towers
    fillPath(PALETTE.purple, mirrorPath("M5,47 L17.5,24 L30,47 Z"), 2),
  ],
  details: [
    fillPath(PALETTE.purpleDark, "M39,94 L39,80 C39,65 61,65 61,80 L61,94 Z"), // Gate
    strokePath(PALETTE.purple, 1.6, "M50,70 L50,93"),
    fillCircles(PALETTE.yellow, 1.5, [46.5, 83], [53.5, 83]),
    fillRects(PALETTE.yellowLight, 8, 12, 4, [13.5, 56], [78.5, 56], [46, 40]), // Windows
    strokePath(PALETTE.pinkDark, 2.4, mirrorPath("M12,78 L17,78 M18,85 L23,85")), // Bricks
  ],
};

import { PALETTE } from "../palette";
import { fillCircles, fillPath, fillRects, fillStars, mirrorPath, strokePath, type Drawing } from "../shapes";

export const treasure: Drawing = {
  silhouette: [
    fillPath(PALETTE.yellowDark, "M14,52 L11,30 C11,4 89,4 89,30 L86,52 Z"), // Lid
    fillPath(PALETTE.brown, "M11,58 L89,58 L84,86 L16,86 Z", 2.8), // Chest
    fillRects(PALETTE.yellowDark, 86, 9, 4, [7, 52]), // Rim
  ],
  details: [
    fillPath(PALETTE.brownDark, "M20,52 L18,31 C18,13 82,13 82,31 L80,52 Z"), // Lid lining
    fillPath(PALETTE.yellowDark, "M16,53 Q50,14 84,53 Z"), // Coins
    fillCircles(
      PALETTE.yellow,
      6.5,
      [22, 47],
      [33, 41],
      [44, 34],
      [57, 33],
      [67, 40],
      [78, 47],
      [50, 45],
      [39, 50],
      [62, 50],
    ),
    strokePath(PALETTE.yellowLight, 1.8, "M44,31 L44,36 M57,30 L57,35 M22,44 L22,49 M78,44 L78,49 M50,42 L50,47"),
    fillPath(PALETTE.teal, "M62,41 L70,41 L73,45 L66,52 L59,45 Z", 1), // Gems
    fillPath(PALETTE.pinkDark, "M30,41 L37,41 L40,45 L33.5,52 L27,45 Z", 1),
    fillStars(PALETTE.white, 3, [28, 29], [72, 28]), // Sparkles
    strokePath(PALETTE.brownDark, 1.7, "M14,69 L86,69 M15,77 L85,77"), // Planks
    strokePath(PALETTE.yellowDark, 6, mirrorPath("M11,58 L16,86 L50,86")), // Frame
    fillRects(PALETTE.yellowDark, 78, 9, 0, [11, 52]), // Rim in front of the coins
    fillRects(PALETTE.yellow, 18, 21, 6, [41, 56]), // Lock
    fillCircles(PALETTE.ink, 3, [50, 65]),
    strokePath(PALETTE.ink, 2.6, "M50,66 L50,71"),
  ],
};

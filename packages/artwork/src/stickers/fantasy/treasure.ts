import { PALETTE } from "../palette";
import { fillCircles, fillPath, fillRects, fillStars, strokePath, type Drawing } from "../shapes";

export const treasure: Drawing = {
  silhouette: [
    fillPath(PALETTE.brown, "M12,44 L9,24 Q9,9 26,9 L74,9 Q91,9 91,24 L88,44 Z"), // Lid
    fillPath(PALETTE.brownDark, "M12,42 L88,42 L90,58 L10,58 Z"),
    fillRects(PALETTE.brown, 82, 38, 6, [9, 54]), // Chest
    fillRects(PALETTE.yellowDark, 88, 9, 4, [6, 52]), // Rim
  ],
  details: [
    fillPath(PALETTE.brownDark, "M18,46 L16,25 Q16,16 27,16 L73,16 Q84,16 84,25 L82,46 Z"), // Lid lining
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
    fillPath(PALETTE.teal, "M62,43 L70,43 L73,47 L66,54 L59,47 Z", 1), // Gems
    fillPath(PALETTE.pinkDark, "M30,42 L37,42 L40,46 L33.5,54 L27,46 Z", 1),
    fillStars(PALETTE.white, 3.2, [27, 26], [74, 27]), // Sparkles
    strokePath(PALETTE.brownDark, 1.7, "M10,72 L90,72 M10,82 L90,82"), // Planks
    fillRects(PALETTE.yellowDark, 9, 38, 0, [18, 54], [73, 54]), // Straps
    fillRects(PALETTE.orangeLight, 88, 9, 4, [6, 52]),
    fillRects(PALETTE.yellow, 18, 21, 6, [41, 56]), // Lock
    fillCircles(PALETTE.ink, 3, [50, 65]),
    strokePath(PALETTE.ink, 2.6, "M50,66 L50,71"),
  ],
};

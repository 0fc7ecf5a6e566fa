import { drawFace } from "../faceParts";
import { PALETTE } from "../palette";
import { fillStars, strokePath, type Drawing } from "../shapes";

export const wand: Drawing = {
  rotationDegrees: 28,
  silhouette: [
    strokePath(PALETTE.pink, 4, "M48,58 C36,60 40,72 28,74"), // Ribbons
    strokePath(PALETTE.teal, 4, "M52,58 C64,60 60,72 72,74"),
    strokePath(PALETTE.purpleDark, 8, "M50,52 L50,99"), // Handle
    fillStars(PALETTE.yellow, 31, [50, 32]),
    fillStars(PALETTE.pink, 5.5, [20, 52]), // Sparkles
    fillStars(PALETTE.teal, 5, [72, 5]),
    fillStars(PALETTE.purple, 5, [82, 49]),
  ],
  details: [
    strokePath(PALETTE.purpleLight, 2.4, "M47.5,72 L52.5,69 M47.5,82 L52.5,79 M47.5,92 L52.5,89"), // Handle stripes
    ...drawFace([50, 31], 16, { scale: 0.85, isMouthOpen: true }),
  ],
};

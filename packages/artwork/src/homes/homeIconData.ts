import type { Home } from "@two-skies/core";

import { FACE_COLOR, HOME_COLORS } from "../colors";

/** Every stroke is drawn with round caps and joins. */
type HomeIconPath = { d: string; fill: string; stroke?: string; strokeWidth?: number };

export const HOME_ICON_VIEW_SIZE = 48;

function createHousePaths(home: Home, symbolPath: string, facePath: string): HomeIconPath[] {
  const { roof, symbol } = HOME_COLORS[home];

  return [
    { d: "M7.5 19L24 5l16.5 14v22a5 5 0 0 1-5 5h-23a5 5 0 0 1-5-5Z", fill: "#FFFFFF", stroke: roof, strokeWidth: 1.8 },
    { d: "M3.5 20.5L24 3.5l20.5 17", fill: "none", stroke: roof, strokeWidth: 5 },
    { d: symbolPath, fill: symbol, stroke: roof, strokeWidth: 1.3 },
    { d: facePath, fill: "none", stroke: FACE_COLOR, strokeWidth: 1.1 },
  ];
}

export const HOME_ICON_PATHS: Record<Home, HomeIconPath[]> = {
  A: [
    ...createHousePaths(
      "A",
      "M16.8 29.5a7.2 7.2 0 1 0 14.4 0a7.2 7.2 0 1 0-14.4 0Z",
      "M21.4 27.7v.8M26.6 27.7v.8M22 31.2q2 2 4 0",
    ),
    {
      d: "M24 19.3v-2M24 39.7v2M13.8 29.5h-2M34.2 29.5h2M16.8 22.3l-1.4-1.4M31.2 22.3l1.4-1.4M16.8 36.7l-1.4 1.4M31.2 36.7l1.4 1.4",
      fill: "none",
      stroke: HOME_COLORS.A.roof,
      strokeWidth: 2.6,
    },
  ],
  B: createHousePaths(
    "B",
    "M25 18A11.5 11.5 0 1 0 35.4 31.2A8.5 8.5 0 0 1 25 18Z",
    "M17.4 31.9v.8M22.6 31.9v.8M18 35.4q2 2 4 0",
  ),
};

import type { Home } from "@two-skies/core";

type HomeColors = { roof: string; symbol: string; tint: string; text: string };

export const HOME_COLORS: Record<Home, HomeColors> = {
  A: { roof: "#F58A1F", symbol: "#FFCB3D", tint: "#FFE9AD", text: "#9A4A00" },
  B: { roof: "#6A5FE0", symbol: "#A9A2FF", tint: "#DFDBFF", text: "#4B3FC4" },
};

type HomeShades = { roofShadow: string; symbolShadow: string; wall: string };

/** Secondary tones of `HOME_COLORS` that only the drawings use. */
export const HOME_SHADES: Record<Home, HomeShades> = {
  A: { roofShadow: "#D96E0F", symbolShadow: "#FFB52B", wall: "#FFF6DA" },
  B: { roofShadow: "#5246C8", symbolShadow: "#948BF8", wall: "#F3F1FF" },
};

export const MARKER_COLORS = { override: "#D6336C", event: "#137A6D" } as const;

export const FACE_COLOR = "#262A4D";
export const CHEEK_COLOR = "#FF8FA0";

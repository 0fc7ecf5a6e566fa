import type { BackgroundId } from "@two-skies/core";

type BackgroundTheme = {
  /** Header text and the status bar are white when true, and dark otherwise. */
  isDark: boolean;
  skyColors: [top: string, bottom: string];
  groundColor: string;
};

export const BACKGROUND_THEMES: Record<BackgroundId, BackgroundTheme> = {
  clouds: { isDark: false, skyColors: ["#8FD3FF", "#D3EEFF"], groundColor: "#84D48F" },
  stars: { isDark: true, skyColors: ["#1F2357", "#4A3F96"], groundColor: "#2F5E7A" },
  flowers: { isDark: false, skyColors: ["#B4EDE6", "#FFF8DA"], groundColor: "#9BD872" },
  ocean: { isDark: false, skyColors: ["#8CE3F0", "#3DAEE0"], groundColor: "#F7DFA8" },
  cars: { isDark: false, skyColors: ["#A9DCF7", "#EFF8FB"], groundColor: "#8FD19A" },
  space: { isDark: true, skyColors: ["#0F1433", "#26346E"], groundColor: "#B85C6B" },
  dinosaurs: { isDark: false, skyColors: ["#FFC3A3", "#FFF0C9"], groundColor: "#B5CC6A" },
  snow: { isDark: false, skyColors: ["#9DBDEB", "#CFE2F8"], groundColor: "#E6F1FC" },
  jungle: { isDark: false, skyColors: ["#A5E3B4", "#E9F8C8"], groundColor: "#4DAE6E" },
  candy: { isDark: false, skyColors: ["#FFC2E0", "#FFEBF1"], groundColor: "#F9A3C6" },
};

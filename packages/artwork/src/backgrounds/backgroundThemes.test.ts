import { BACKGROUND_IDS } from "@two-skies/core";
import { describe, expect, it } from "vitest";

import { BACKGROUND_THEMES } from "./backgroundThemes";

/** The WCAG 2 relative luminance of a "#RRGGBB" color. */
function getLuminance(color: string) {
  const getLinearChannel = (offset: number) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };

  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];

  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(BACKGROUND_IDS)("the %s theme", (backgroundId) => {
  const { isDark, skyColors } = BACKGROUND_THEMES[backgroundId];
  const headerTextColor = isDark ? "#FFFFFF" : "#262A4D";

  it.each(skyColors)("gives header text a contrast ratio of at least 4.5 on %s", (skyColor) => {
    expect(getContrastRatio(headerTextColor, skyColor)).toBeGreaterThanOrEqual(4.5);
  });
});

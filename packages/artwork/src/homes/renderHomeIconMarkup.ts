import type { Home } from "@two-skies/core";

import { HOME_ICON_PATHS, HOME_ICON_VIEW_SIZE } from "./homeIconData";

/** Returns the home icon as an `<svg>` element. It has no width or height, so the page's CSS sets its size. */
export function renderHomeIconMarkup(home: Home): string {
  const pathElements = HOME_ICON_PATHS[home].map(
    ({ d, fill, stroke = "none", strokeWidth = 0 }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  const viewBox = `0 0 ${HOME_ICON_VIEW_SIZE} ${HOME_ICON_VIEW_SIZE}`;

  return `<svg viewBox="${viewBox}" stroke-linecap="round" stroke-linejoin="round" aria-hidden="true">${pathElements.join("")}</svg>`;
}

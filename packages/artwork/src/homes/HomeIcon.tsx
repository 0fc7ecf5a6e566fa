import type { Home } from "@two-skies/core";
import { memo, type ReactElement } from "react";
import { Path, Svg } from "react-native-svg";

import { HOME_ICON_PATHS, HOME_ICON_VIEW_SIZE } from "./homeIconData";

/** The icon's paths without an `Svg` element, for callers that draw many icons on one canvas. */
export function HomeIconPaths({ home }: { home: Home }): ReactElement {
  return (
    <>
      {HOME_ICON_PATHS[home].map((path) => (
        <Path key={path.d} {...path} strokeLinecap="round" strokeLinejoin="round" />
      ))}
    </>
  );
}

/** The small house with the home's symbol inside. */
export const HomeIcon = memo(function HomeIcon({ home, size }: { home: Home; size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${HOME_ICON_VIEW_SIZE} ${HOME_ICON_VIEW_SIZE}`} aria-hidden>
      <HomeIconPaths home={home} />
    </Svg>
  );
});

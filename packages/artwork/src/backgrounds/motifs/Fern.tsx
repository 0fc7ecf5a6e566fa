import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { Stroke } from "../../primitives/Stroke";

export function Fern({ color, veinColor }: { color: string; veinColor: string }): ReactElement {
  return (
    <>
      <Path
        d="M0 0C-17 -20-9 -40 0 -50C9 -40 17 -20 0 0C-22 -2-31 -18-32 -32C-16 -30-2 -20 0 0C2 -20 16 -30 32 -32C31 -18 22 -2 0 0Z"
        fill={color}
      />
      <Stroke d="M0 -3v-34M-2 -3l-20-20M2 -3l20-20" color={veinColor} width={1.8} />
    </>
  );
}

import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { FACE_COLOR } from "../../colors";
import { Stroke } from "../../primitives/Stroke";

export function Butterfly({ color, accentColor }: { color: string; accentColor: string }): ReactElement {
  return (
    <>
      <G transform="rotate(18)">
        <Path d="M0 0C-34 -2-24 36 0 10C24 36 34 -2 0 0Z" fill={accentColor} />
        <Path d="M0 3C-46 10-32 -48 0 -7C32 -48 46 10 0 3Z" fill={color} />
        <Stroke d="M-18 -11h.01M18 -11h.01" color="#FFFFFF" width={8} />
        <Stroke d="M0 -9v23" color={FACE_COLOR} width={5} />
        <Stroke d="M0 -10q-1-10-6-13M0 -10q1-10 6-13" color={FACE_COLOR} width={1.6} />
      </G>
    </>
  );
}

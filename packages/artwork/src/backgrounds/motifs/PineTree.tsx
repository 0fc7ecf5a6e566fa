import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { RoundedShape } from "../../primitives/RoundedShape";
import { Stroke } from "../../primitives/Stroke";

export function PineTree({ color, shadowColor }: { color: string; shadowColor: string }): ReactElement {
  return (
    <>
      <Stroke d="M0 -3v-10" color="#7A5540" width={6} />
      <RoundedShape d="M0 -56l11 17h-6l11 15h-7l11 14h-40l11-14h-7l11-15h-6Z" color={color} radius={2} />
      <Path d="M0 -58l13 19l-2 2h-2l9 13l-2 2h-3l9 12l-2 2H0Z" fill={shadowColor} />
    </>
  );
}

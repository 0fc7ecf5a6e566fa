import type { ReactElement } from "react";
import { Circle, G, Path } from "react-native-svg";

import { RoundedShape } from "../../primitives/RoundedShape";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function SoccerBall(): ReactElement {
  return (
    <>
      <Circle cx={50} cy={50} r={45} fill={palette.grayLight} />
      <Circle cx={48} cy={47} r={37} fill={palette.white} />
      <RoundedShape d="M50 36L63.3 45.7L58.2 61.3H41.8L36.7 45.7Z" color={palette.slate} radius={2} />
      {[0, 72, 144, 216, 288].map((angle) => (
        <G key={angle} transform={`rotate(${angle} 50 50)`}>
          <Stroke d="M50 36V20M62 13L74 18" color={palette.slate} width={2.5} />
          <Path d="M50 22L37 14L37 11A41 41 0 0 1 63 11L63 14Z" fill={palette.slate} />
        </G>
      ))}
      <Circle cx={50} cy={50} r={41} fill="none" stroke={palette.slate} strokeWidth={3} />
    </>
  );
}

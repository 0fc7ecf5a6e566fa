import type { ReactElement } from "react";
import { Circle } from "react-native-svg";

import { RoundedShape } from "../../primitives/RoundedShape";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function ScissorsAndComb(): ReactElement {
  return (
    <>
      <Stroke
        d="M72 23H86M72 31H86M72 39H86M72 47H86M72 55H86M72 63H86M72 71H86M72 79H86"
        color={palette.teal}
        width={3.5}
      />
      <RoundedShape d="M72 14H84Q93 14 93 23V79Q93 88 84 88H72V87H86V15H72Z" color={palette.teal} radius={2} />
      <RoundedShape d="M45 62L29 49Q17 30 17 13L41 47Z" color={palette.gray} radius={2} />
      <RoundedShape d="M25 62L41 49Q53 30 53 13L29 47Z" color={palette.slate} radius={2} />
      <Stroke d="M28 60L24 66M42 60L46 66" color={palette.red} width={8} />
      <Circle cx={19} cy={76} r={11} fill="none" stroke={palette.red} strokeWidth={7} />
      <Circle cx={51} cy={76} r={11} fill="none" stroke={palette.red} strokeWidth={7} />
      <Circle cx={35} cy={48} r={3} fill={palette.white} />
    </>
  );
}

import type { ReactElement } from "react";
import { Ellipse } from "react-native-svg";

import { RoundedShape } from "../../primitives/RoundedShape";
import { SmilingFace } from "../../primitives/SmilingFace";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function Balloons(): ReactElement {
  return (
    <>
      <Stroke
        d="M27 58Q36 74 49 83Q55 89 49 95M74 58Q64 74 49 83M50 66V83Q42 88 41 93"
        color={palette.gray}
        width={2.5}
      />
      <RoundedShape d="M27 54L25 59L31 58Z" color={palette.blueDark} radius={2} />
      <RoundedShape d="M73 54L75 59L69 58Z" color={palette.yellowDark} radius={2} />
      <Ellipse cx={24} cy={32} rx={19} ry={23} fill={palette.blue} />
      <Ellipse cx={76} cy={32} rx={19} ry={23} fill={palette.yellow} />
      <Stroke d="M12 28Q13 19 20 16" color={palette.blueLight} width={3.5} />
      <Stroke d="M88 28Q87 19 80 16" color={palette.yellowLight} width={3.5} />
      <RoundedShape d="M50 65L47 71H53Z" color={palette.redDark} radius={2} />
      <Ellipse cx={50} cy={41} rx={22} ry={26} fill={palette.red} />
      <Stroke d="M36 33Q38 25 45 22" color={palette.redLight} width={3.5} />
      <SmilingFace x={50} y={46} scale={0.75} />
    </>
  );
}

import type { ReactElement } from "react";
import { Ellipse } from "react-native-svg";
import { palette } from "../palette";
import { Face, RoundedPath, Stroke } from "../primitives";

export function Balloons(): ReactElement {
  return (
    <>
      <Stroke
        d="M27 58Q36 74 49 83Q55 89 49 95M74 58Q64 74 49 83M50 66V83Q42 88 41 93"
        color={palette.gray}
        width={2.5}
      />
      <RoundedPath d="M27 54L25 59L31 58Z" fill={palette.blueDark} />
      <RoundedPath d="M73 54L75 59L69 58Z" fill={palette.yellowDark} />
      <Ellipse cx={24} cy={32} rx={19} ry={23} fill={palette.blue} />
      <Ellipse cx={76} cy={32} rx={19} ry={23} fill={palette.yellow} />
      <Stroke d="M12 28Q13 19 20 16" color={palette.blueLight} width={3.5} />
      <Stroke d="M88 28Q87 19 80 16" color={palette.yellowLight} width={3.5} />
      <RoundedPath d="M50 65L47 71H53Z" fill={palette.redDark} />
      <Ellipse cx={50} cy={41} rx={22} ry={26} fill={palette.red} />
      <Stroke d="M36 33Q38 25 45 22" color={palette.redLight} width={3.5} />
      <Face x={50} y={44} scale={0.9} />
    </>
  );
}

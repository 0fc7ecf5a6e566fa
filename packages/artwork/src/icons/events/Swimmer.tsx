import type { ReactElement } from "react";
import { Circle, Ellipse, Path, Rect } from "react-native-svg";

import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function Swimmer(): ReactElement {
  return (
    <>
      <Path d="M4 70Q12 62 22 68H78Q88 62 96 70V81Q96 95 82 95H18Q4 95 4 81Z" fill={palette.blue} />
      <Stroke d="M13 85Q18 89 23 86M42 89Q46 86 50 89T58 89M77 86Q82 89 87 85" color={palette.blueLight} width={3} />
      <Rect x={15} y={52} width={70} height={29} rx={14.5} fill={palette.yellow} />
      <Path d="M29 52H40Q33 66 38 81H28Q22 66 29 52ZM71 52H60Q67 66 62 81H72Q78 66 71 52Z" fill={palette.white} />
      <Stroke d="M27 61Q31 52 42 53H58Q69 52 73 61" color={palette.brown} width={10} />
      <Ellipse cx={50} cy={56} rx={16} ry={7} fill={palette.brown} />
      <Circle cx={50} cy={32} r={24} fill={palette.brown} />
      <Path d="M25 30A25 25 0 0 1 75 30Q50 16 25 30Z" fill={palette.red} />
      <Stroke d="M36 15Q40 11 46 10" color={palette.redLight} width={3} />
      <Stroke d="M27 31H73" color={palette.tealDark} width={4.5} />
      <Circle cx={39.5} cy={32} r={9.5} fill={palette.tealDark} />
      <Circle cx={60.5} cy={32} r={9.5} fill={palette.tealDark} />
      <Circle cx={39.5} cy={32} r={6.5} fill={palette.blueLight} />
      <Circle cx={60.5} cy={32} r={6.5} fill={palette.blueLight} />
      <Stroke d="M36 33.5Q39.5 28.5 43 33.5M57 33.5Q60.5 28.5 64 33.5" color={palette.ink} width={2.3} />
      <Path d="M44 44H56A6 6 0 0 1 44 44Z" fill={palette.ink} />
      <Ellipse cx={35} cy={45} rx={3.5} ry={2.5} fill={palette.redLight} />
      <Ellipse cx={65} cy={45} rx={3.5} ry={2.5} fill={palette.redLight} />
    </>
  );
}

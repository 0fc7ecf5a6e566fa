import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";
import { palette } from "../palette";
import { Stroke } from "../primitives";

export function Telephone(): ReactElement {
  return (
    <>
      <Path d="M35 40H65Q71 40 74 46L86 76Q89 88 78 88H22Q11 88 14 76L26 46Q29 40 35 40Z" fill={palette.red} />
      <Path d="M13.5 80H86.5Q87 90 77 90H23Q13 90 13.5 80Z" fill={palette.redDark} />
      <Stroke d="M40 32V39M60 32V39" color={palette.redDark} width={6} />
      <Path
        d="M7 36Q7 15 50 15Q93 15 93 36Q93 42 87 42H76Q70 42 69 36L68 32Q50 27 32 32L31 36Q30 42 24 42H13Q7 42 7 36Z"
        fill={palette.redDark}
      />
      <Stroke d="M20 26Q27 22 37 21" color={palette.redLight} width={3} />
      <Circle cx={50} cy={62} r={17} fill={palette.white} />
      {[0, 45, 90, 135, 180, 225, 270, 315].map((angle) => (
        <Circle key={angle} cx={50} cy={50.5} r={2.8} fill={palette.slate} transform={`rotate(${angle} 50 62)`} />
      ))}
      <Circle cx={50} cy={62} r={5} fill={palette.yellow} />
    </>
  );
}

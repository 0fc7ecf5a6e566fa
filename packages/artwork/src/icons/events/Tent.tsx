import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { RoundedShape } from "../../primitives/RoundedShape";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function Tent(): ReactElement {
  return (
    <>
      <Stroke d="M81 60V84" color={palette.brownDark} width={5} />
      <RoundedShape d="M81 12L91 32H86L94 49H88L96 65H66L74 49H68L76 32H71Z" color={palette.greenDark} radius={2} />
      <Stroke d="M38 16L46 30M48 16L40 30" color={palette.brownDark} width={3.5} />
      <RoundedShape d="M43 26Q58 60 80 83H6Q28 60 43 26Z" color={palette.red} radius={2} />
      <Path d="M43 44Q48 68 60 85H26Q38 68 43 44Z" fill={palette.slate} />
      <Path d="M43 42Q38 68 29 85L20 73Q35 61 43 42ZM43 42Q48 68 57 85L66 73Q51 61 43 42Z" fill={palette.yellow} />
      <Stroke d="M6 87H94" color={palette.green} width={7} />
    </>
  );
}

import type { ReactElement } from "react";
import { Ellipse, Rect } from "react-native-svg";

import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

/** The cross is green, because a red cross is a legally protected emblem. */
export function MedicineBottle(): ReactElement {
  return (
    <>
      <Rect x={27} y={18} width={26} height={14} rx={2} fill={palette.yellowDark} />
      <Rect x={22} y={7} width={36} height={16} rx={5} fill={palette.blueDark} />
      <Stroke d="M31 12V18M40 12V18M49 12V18" color={palette.blue} width={2.5} />
      <Rect x={12} y={28} width={56} height={66} rx={14} fill={palette.orange} />
      <Rect x={20} y={44} width={40} height={38} rx={8} fill={palette.white} />
      <Stroke d="M40 53V73M30 63H50" color={palette.greenDark} width={8} />
      <Stroke d="M84 56V91" color={palette.gray} width={6} />
      <Ellipse cx={84} cy={46} rx={10.5} ry={15} fill={palette.gray} />
      <Ellipse cx={84} cy={46} rx={6.5} ry={10.5} fill={palette.pink} />
    </>
  );
}

import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { palette } from "../palette";

export function PaintPalette(): ReactElement {
  return (
    <>
      <Path
        d="M44 11C66 11 79 24 76 39C73 52 58 49 55 58C53 66 61 70 58 79C55 87 47 88 41 88C20 87 4 72 4 50S20 11 44 11Z"
        fill={palette.brownLight}
      />
      <Circle cx={19} cy={47} r={9} fill={palette.red} />
      <Circle cx={32} cy={28} r={9} fill={palette.yellowDark} />
      <Circle cx={55} cy={28} r={9} fill={palette.greenDark} />
      <Circle cx={28} cy={69} r={9} fill={palette.blueDark} />
      <Circle cx={44} cy={51} r={5.5} fill={palette.white} />
      <G transform="rotate(14 80 58)">
        <Path d="M74.5 48H85.5L83 91Q80 96 77 91Z" fill={palette.blueDark} />
        <Rect x={74} y={40} width={12} height={11} rx={2} fill={palette.gray} />
        <Path d="M80 12C82 22 90 25 89 34Q88 41 80 41T71 33C71 25 77 22 80 12Z" fill={palette.pinkDark} />
      </G>
    </>
  );
}

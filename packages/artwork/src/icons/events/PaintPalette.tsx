import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";
import { palette } from "../palette";

export function PaintPalette(): ReactElement {
  return (
    <>
      <Path
        d="M46 12C70 12 84 26 84 42C84 58 68 54 63 62C59 69 68 74 62 82C58 88 50 88 44 88C22 88 5 72 5 50S22 12 46 12Z"
        fill={palette.brownLight}
      />
      <Circle cx={22} cy={45} r={8} fill={palette.red} />
      <Circle cx={37} cy={28} r={8} fill={palette.yellow} />
      <Circle cx={58} cy={28} r={8} fill={palette.green} />
      <Circle cx={27} cy={66} r={8} fill={palette.blue} />
      <Circle cx={47} cy={73} r={6} fill={palette.white} />
      <G transform="rotate(22 76 56)">
        <Path d="M71 44H81L79 92Q76 97 73 92Z" fill={palette.blueDark} />
        <Rect x={70.5} y={36} width={11} height={11} rx={2} fill={palette.gray} />
        <Path d="M76 8C78 18 86 21 85 30Q84 37 76 37T67 29C67 21 73 18 76 8Z" fill={palette.pinkDark} />
      </G>
    </>
  );
}

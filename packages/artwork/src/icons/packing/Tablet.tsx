import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";
import { palette } from "../palette";
import { RoundedPath } from "../primitives";

export function Tablet(): ReactElement {
  return (
    <>
      <Rect x={4} y={17} width={92} height={66} rx={11} fill={palette.slate} />
      <Rect x={12} y={24} width={70} height={52} rx={5} fill={palette.blueLight} />
      <Path d="M12 65Q28 53 46 65Q64 56 82 62V71Q82 76 77 76H17Q12 76 12 71Z" fill={palette.green} />
      <Circle cx={47} cy={47} r={15} fill={palette.red} />
      <RoundedPath d="M43 41L53 47L43 53Z" fill={palette.white} />
      <Circle cx={89} cy={50} r={3.5} fill={palette.grayLight} />
    </>
  );
}

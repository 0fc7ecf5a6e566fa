import type { ReactElement } from "react";
import { G } from "react-native-svg";

import { HomeIconPaths } from "../homes/HomeIcon";
import { CloudShape } from "../primitives/CloudShape";
import { SmilingFace } from "../primitives/SmilingFace";
import { type SizeProps, SquareSvg } from "../primitives/SquareSvg";
import { Stroke } from "../primitives/Stroke";

export function BackupCloud({ size }: SizeProps): ReactElement {
  return (
    <SquareSvg size={size}>
      <Stroke d="M27 52v13M73 52v13" color="#F3C566" width={2} />
      <G transform="translate(50 31) scale(.95)">
        <CloudShape />
      </G>
      <SmilingFace x={49} y={34} scale={0.95} />
      <G transform="translate(9 62) scale(.75)">
        <HomeIconPaths home="A" />
      </G>
      <G transform="translate(55 62) scale(.75)">
        <HomeIconPaths home="B" />
      </G>
      <Stroke d="M27 53v2.5M73 53v2.5" color="#FFFFFF" width={11} />
    </SquareSvg>
  );
}

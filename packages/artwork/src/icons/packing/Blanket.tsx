import type { ReactElement } from "react";
import { palette } from "../palette";
import { Heart, RoundedPath, Stroke } from "../primitives";

export function Blanket(): ReactElement {
  return (
    <>
      <Stroke
        d="M15 82V91M25 82V91M35 82V91M45 82V91M55 82V91M15 9V18M25 9V18M35 9V18M45 9V18M55 9V18M65 9V18M75 9V18M85 9V18"
        color={palette.pinkDark}
        width={3.5}
      />
      <RoundedPath d="M13 18H87Q90 40 87 56L60 82H13Q9 50 13 18Z" fill={palette.pink} />
      <Stroke d="M13 35H87M13 62H70M31 19Q28 50 31 81M68 19Q70 40 68 60" color={palette.pinkLight} width={6} />
      <Heart x={49} y={48} scale={0.9} fill={palette.white} />
      <RoundedPath d="M87 57Q74 62 63 58Q65 70 60 82Q78 74 87 57Z" fill={palette.pinkDark} />
    </>
  );
}

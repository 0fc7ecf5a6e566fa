import type { ReactElement } from "react";
import { Path } from "react-native-svg";
import { palette } from "../palette";
import { Face, RoundedPath, Stroke } from "../primitives";

export function TShirt(): ReactElement {
  return (
    <>
      <RoundedPath d="M28 19L7 38L19 52L30 44ZM72 19L93 38L81 52L70 44Z" fill={palette.greenDark} />
      <RoundedPath d="M37 16Q50 24 63 16L72 19L74 86H26L28 19Z" fill={palette.green} />
      <Path d="M24.4 66H75.6L75.8 73H24.2ZM24.1 78H75.9V82H24.1Z" fill={palette.yellowLight} />
      <Stroke d="M37 16Q50 32 63 16" color={palette.greenDark} width={5.5} />
      <Face x={50} y={45} scale={1.05} />
    </>
  );
}

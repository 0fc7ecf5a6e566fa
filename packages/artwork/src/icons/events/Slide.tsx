import type { ReactElement } from "react";

import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function Slide(): ReactElement {
  return (
    <>
      <Stroke d="M7 89H93" color={palette.green} width={7} />
      <Stroke d="M13 50H32M13 62H32M13 74H32" color={palette.yellowDark} width={4.5} />
      <Stroke d="M13 87V22A9.5 9.5 0 0 1 32 22V87" color={palette.blueDark} width={5.5} />
      <Stroke d="M72 78V87" color={palette.blueDark} width={5} />
      <Stroke d="M34 39C58 39 54 80 89 80" color={palette.redDark} width={11} />
      <Stroke d="M13 36H35C60 36 56 76 90 76" color={palette.red} width={9} />
      <Stroke d="M43 37Q50 40 55 48" color={palette.redLight} width={2.5} />
    </>
  );
}

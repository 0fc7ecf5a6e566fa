import type { ReactElement } from "react";

import { RoundedShape } from "../../primitives/RoundedShape";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function Pennant(): ReactElement {
  return (
    <>
      <RoundedShape d="M30 18C48 16 60 32 84 36C66 48 48 46 30 58Z" color={palette.event} radius={2} />
      <Stroke d="M27 14V88" color={palette.event} width={7} />
    </>
  );
}

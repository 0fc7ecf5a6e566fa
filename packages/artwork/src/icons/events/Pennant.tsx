import type { ReactElement } from "react";
import { palette } from "../palette";
import { RoundedPath, Stroke } from "../primitives";

export function Pennant(): ReactElement {
  return (
    <>
      <RoundedPath d="M30 18C48 16 60 32 84 36C66 48 48 46 30 58Z" fill={palette.event} />
      <Stroke d="M27 14V88" color={palette.event} width={7} />
    </>
  );
}

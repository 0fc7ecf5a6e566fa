import type { ReactElement } from "react";
import { Circle } from "react-native-svg";
import { palette } from "../palette";
import { RoundedPath, Stroke } from "../primitives";

export function ScissorsAndComb(): ReactElement {
  return (
    <>
      <Stroke d="M73 15H86M73 24H86M73 33H86M73 42H86M73 51H86M73 60H86" color={palette.tealDark} width={4} />
      <Stroke d="M88 16V87" color={palette.teal} width={9} />
      <RoundedPath d="M45 62L29 49Q17 30 18 11L41 47Z" fill={palette.gray} />
      <RoundedPath d="M25 62L41 49Q53 30 52 11L29 47Z" fill={palette.gray} />
      <Stroke d="M29 58L24 66M41 58L46 66" color={palette.red} width={7} />
      <Circle cx={19} cy={77} r={11} fill="none" stroke={palette.red} strokeWidth={7} />
      <Circle cx={51} cy={77} r={11} fill="none" stroke={palette.red} strokeWidth={7} />
      <Circle cx={35} cy={48} r={3.2} fill={palette.slate} />
    </>
  );
}

import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { RoundedShape } from "../../primitives/RoundedShape";
import { palette } from "../palette";

export function Blanket(): ReactElement {
  return (
    <>
      <Path
        d="M17 12Q34 6 52 12T87 13Q94 12 93 20Q89 40 93 58L64 90Q54 91 44 88T14 89Q6 90 7 82Q13 64 9 48T10 20Q11 14 17 12Z"
        fill={palette.pinkDark}
      />
      <Path
        d="M17 18Q34 12 51 18T87 19Q83 40 87 58L62 84Q54 85 45 82T13 83Q19 64 15 47T17 18Z"
        fill={palette.pinkLight}
      />
      <Path
        d="M17 18Q28 14 39 15Q36 26 38 37Q26 36 14 39Q13 29 17 18ZM63 21Q76 22 87 19Q85 30 85 41Q74 44 61 42Q60 31 63 21ZM38 37L61 42Q64 53 63 64L40 59Q41 48 38 37ZM16.5 61Q28 57 40 59Q41 70 38 80Q26 79 13 83Q16 72 16.5 61Z"
        fill={palette.pink}
      />
      <Path
        d="M39 15Q45 16 51 18T63 21Q60 31 61 42L38 37Q36 26 39 15ZM40 59L63 64L62 84Q54 85 45 82L38 80Q41 70 40 59Z"
        fill={palette.yellowLight}
      />
      <Path d="M14 39Q26 36 38 37Q41 48 40 59Q28 57 16.5 61Q16.5 52 14 39Z" fill={palette.tealLight} />
      <Path d="M51 57C47 55 43 52 43 48C43 43 49 42 51 46C53 42 59 43 59 48C59 52 55 55 51 57Z" fill={palette.white} />
      <RoundedShape d="M91 58Q78 65 64 60Q68 75 64 88Q84 80 91 58Z" color={palette.purple} radius={2} />
    </>
  );
}

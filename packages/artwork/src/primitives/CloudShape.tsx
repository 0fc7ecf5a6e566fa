import type { ReactElement } from "react";
import { Path } from "react-native-svg";

type CloudShapeProps = { color?: string; shadowColor?: string };

/** A cloud of about 92 x 56 units, centered on the origin. */
export function CloudShape({ color = "#FFFFFF", shadowColor = "#DCEEFF" }: CloudShapeProps): ReactElement {
  return (
    <>
      <Path d="M-29 26a17 17 0 0 1-2-33.9a22 22 0 0 1 41.5-8a14 14 0 0 1 19.5 9.9a16 16 0 0 1 0 32Z" fill={color} />
      <Path d="M-44.9 15q6 5 15.9 5h59q9 0 15.2-5A16 16 0 0 1 30 26h-59a17 17 0 0 1-15.9-11Z" fill={shadowColor} />
    </>
  );
}

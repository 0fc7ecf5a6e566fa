import type { ReactElement } from "react";
import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import { CloudShape } from "../../primitives/CloudShape";
import { RoundedShape } from "../../primitives/RoundedShape";
import { Stroke } from "../../primitives/Stroke";
import { createGrassLayer } from "../commonLayers";
import { RoundTree } from "../motifs/RoundTree";
import type { SceneDefinition } from "../sceneDefinition";

function Wheels(): ReactElement {
  return (
    <>
      <Stroke d="M-19 -18h.01M19 -18h.01" color="#2F3557" width={16} />
      <Stroke d="M-19 -18h.01M19 -18h.01" color="#E6ECF5" width={7} />
    </>
  );
}

function Car(): ReactElement {
  return (
    <>
      <RoundedShape d="M-31 -22v-8q0-6 9-7q4-16 18-16t21 16q15 1 15 9v6Z" color="#F2504F" radius={3} />
      <RoundedShape d="M-16 -39q3-10 10-10v10ZM0 -49q7 1 11 10H0Z" color="#D5EEFF" radius={1.5} />
      <Stroke d="M31 -31h.01" color="#FFE38A" width={7} />
      <Stroke d="M-4 -32h5" color="#FFB3AD" width={2} />
      <Wheels />
    </>
  );
}

function Bus(): ReactElement {
  return (
    <>
      <Rect x={-35} y={-60} width={70} height={42} rx={9} fill="#FFC93D" />
      <RoundedShape d="M-27 -52h9v10h-9ZM-10 -52h9v10h-9ZM7 -52h8v10H7ZM23 -52h6v13h-6Z" color="#D5EEFF" radius={2} />
      <Stroke d="M-33 -33h50" color="#F2605C" width={3} />
      <Stroke d="M31 -29h.01" color="#FFFFFF" width={6} />
      <Wheels />
    </>
  );
}

function TrafficLight(): ReactElement {
  return (
    <>
      <Stroke d="M-8 -32v-50" color="#7482AD" width={6} />
      <Rect x={-22} y={-134} width={28} height={66} rx={12} fill="#47507F" />
      <Circle cx={-8} cy={-120} r={8} fill="#FF6B66" />
      <Circle cx={-8} cy={-101} r={8} fill="#FFD24D" />
      <Circle cx={-8} cy={-82} r={8} fill="#62D68A" />
    </>
  );
}

function ClockTower(): ReactElement {
  return (
    <>
      <Rect x={-26} y={-108} width={44} height={78} rx={3} fill="#FFA999" />
      <RoundedShape d="M-27 -108l23-22l23 22Z" color="#3DA79B" radius={3} />
      <Circle cx={-4} cy={-88} r={13} fill="#FFFFFF" />
      <Stroke d="M-4 -96v8l6 4" color="#47507F" width={2.4} />
    </>
  );
}

function Helicopter(): ReactElement {
  return (
    <>
      <Stroke d="M-20 -24h54M7 -24v10M-6 25h28q5 0 7-4M0 16v9M16 16v9" color="#47507F" width={3} />
      <RoundedShape d="M-34 -10l4 6l24-4v14l-28-6Z" color="#3DBDAB" radius={2} />
      <Ellipse cx={8} cy={1} rx={24} ry={18} fill="#3DBDAB" />
      <Path d="M10 -13q17 2 18 15H14q-4 0-4-4Z" fill="#D5EEFF" />
      <Stroke d="M-34 -8h.01M-3 3h.01" color="#FFD24D" width={9} />
    </>
  );
}

function Airplane(): ReactElement {
  return (
    <>
      <RoundedShape d="M-32 -18h6l12 14h-16ZM-4 -20h6l10 14H0Z" color="#F2605C" radius={2} />
      <Path d="M-34 -7h52q18 2 20 12q-2 7-18 7h-30q-20-2-24-19Z" fill="#FFD978" />
      <Stroke d="M-10 0h.01M0 0h.01M10 0h.01M25 0h.01" color="#3A7FD0" width={5.5} />
      <RoundedShape d="M-2 8h14L-4 24h-7Z" color="#F2605C" radius={2} />
    </>
  );
}

function TrafficCone(): ReactElement {
  return (
    <>
      <RoundedShape d="M0 -30l9 26h5v2h-28v-2h5Z" color="#FF8552" radius={2} />
      <Path d="M-5.5 -20h11l2.7 8H-8.2Z" fill="#FFFFFF" />
    </>
  );
}

export const CARS_SCENE: SceneDefinition = {
  backdropLayers: [
    {
      kind: "silhouette",
      path: "h26v-32h34v44h20v-22h30v-34h32v52h24v-22h30v14",
      color: "#C3DFF2",
      y: -78,
      tileWidth: 196,
    },
    {
      kind: "row",
      path: "m36 0h1m12 0h1m-14 15h1m12 0h1m-14 15h1m12 0h1m39-8h1m11 0h1m17-34h1m12 0h1m-14 15h1m12 0h1m-14 15h1m12 0h1m42 0h1m11 0h1",
      color: "#F4FBFF",
      y: -98,
      tileWidth: 196,
      strokeWidth: 6,
    },
    {
      kind: "silhouette",
      path: "a15 15 0 0 1 26-4a17 17 0 0 1 30 0a14 14 0 0 1 24 4",
      color: "#A5DBAE",
      y: -42,
      tileWidth: 80,
    },
    { kind: "silhouette", path: "h400", color: "#DDE3EE", y: -35, tileWidth: 400 },
    { kind: "silhouette", path: "h400", color: "#646E96", y: -30, tileWidth: 400 },
    { kind: "row", path: "h16", color: "#FFFFFF", y: -19, tileWidth: 34, strokeWidth: 2.5 },
  ],
  groundLayers: [
    createGrassLayer("#76C185"),
    { kind: "silhouette", path: "h400", color: "#DDE3EE", y: 4, tileWidth: 400 },
  ],
  motifs: {
    landmark: { left: <TrafficLight />, right: <ClockTower /> },
    groundCharacter: { left: <Car />, right: <Bus /> },
    skyCharacter: { left: <Helicopter />, right: <Airplane /> },
    groundFiller: { left: <TrafficCone />, right: <RoundTree /> },
    skyFiller: { left: <CloudShape />, right: <CloudShape /> },
  },
  thumbnailMotif: (
    <G transform="translate(0 12) scale(2.15)">
      <Car />
    </G>
  ),
};

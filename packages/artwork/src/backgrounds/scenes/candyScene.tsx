import type { ReactElement } from "react";
import { Circle, Ellipse, G } from "react-native-svg";

import { CloudShape } from "../../primitives/CloudShape";
import { RoundedShape } from "../../primitives/RoundedShape";
import { SmilingFace } from "../../primitives/SmilingFace";
import { Stroke } from "../../primitives/Stroke";
import { createDistantCloudLayer } from "../commonLayers";
import type { SceneDefinition } from "../sceneDefinition";

function Lollipop(): ReactElement {
  return (
    <>
      <Stroke d="M-8 -3v-70" color="#FFFFFF" width={7} />
      <Circle cx={-8} cy={-98} r={33} fill="#F2608F" />
      <Stroke d="M-8 -98a5 5 0 0 1 10 0a11 11 0 0 1-22 0a17 17 0 0 1 34 0a23 23 0 0 1-46 0" color="#FFF6FA" width={6} />
      <RoundedShape d="M-8 -60l-12-6v12l24-12v12Z" color="#5FD3C0" radius={2} />
    </>
  );
}

function IceCream(): ReactElement {
  return (
    <>
      <RoundedShape d="M-26 -62h40L-6 -3Z" color="#EDB673" radius={3} />
      <Stroke d="M-20 -56l21 24M-6 -58l12 13M8 -56l-21 24M-6 -58l-12 13" color="#D3954F" width={2} />
      <Circle cx={-6} cy={-104} r={19} fill="#FFF6DA" />
      <RoundedShape d="M-29 -70c-2-34 48-34 46 0q4 10-8 9q-7 6-15 0q-8 6-15 0q-12 1-8-9Z" color="#8FE3CD" radius={2} />
      <Circle cx={-6} cy={-126} r={7} fill="#F2504F" />
      <SmilingFace x={-6} y={-76} scale={0.7} />
    </>
  );
}

function Cupcake(): ReactElement {
  return (
    <>
      <RoundedShape d="M-18 -25h36L13 -3h-26Z" color="#6FC3F2" radius={3} />
      <Stroke d="M-17 -31h34M-10 -41h20" color="#FFF6FA" width={14} />
      <Circle cx={0} cy={-52} r={6} fill="#F2504F" />
      <Stroke d="M-16 -32l3 2M-6 -42l3-1M0 -32l3-2M8 -41l2 2M14 -31l3-1" color="#F2709F" width={2.4} />
      <SmilingFace x={0} y={-14} scale={0.6} />
    </>
  );
}

function GingerbreadMan(): ReactElement {
  return (
    <>
      <Stroke d="M-18 -31h36M0 -30v10M-3 -22l-7 16M3 -22l7 16" color="#C98549" width={12} />
      <Circle cx={0} cy={-48} r={15} fill="#D6955A" />
      <Stroke d="M-17 -35v8M17 -35v8M-14 -11l8 4M14 -11l-8 4" color="#FFFFFF" width={2} />
      <Stroke d="M0 -28h.01M0 -20h.01" color="#F2504F" width={5} />
      <SmilingFace x={0} y={-47} scale={0.58} />
    </>
  );
}

function WrappedCandy(): ReactElement {
  return (
    <>
      <G transform="rotate(-20)">
        <RoundedShape d="M-16 0l-17-12q4 12 0 24ZM16 0l17-12q-4 12 0 24Z" color="#4DB5F0" radius={2} />
        <Ellipse cx={0} cy={0} rx={22} ry={17} fill="#8FDAF7" />
        <SmilingFace x={0} y={0} scale={0.66} />
      </G>
    </>
  );
}

function Doughnut(): ReactElement {
  return (
    <>
      <Stroke d="M-19 0a19 19 0 0 0 38 0a19 19 0 0 0-38 0" color="#EDB673" width={20} />
      <Stroke d="M-18 -2a18 17 0 0 0 36 0a18 17 0 0 0-36 0" color="#96603B" width={15} />
      <Stroke d="M-20 -6l2-3M2 -21l4 1M18 4l-1 3M-8 14l3 1" color="#FFF6FA" width={2.6} />
      <Stroke d="M-11 -16l3-2M15 -13l2 3M6 15l3-2M-18 5l2 3" color="#FF9FC4" width={2.6} />
    </>
  );
}

function CandyCane(): ReactElement {
  return (
    <>
      <Stroke d="M-4 -4v-34a9 9 0 0 1 18 0" color="#FFFFFF" width={8} />
      <Stroke d="M-6.5 -8l5-3M-6.5 -20l5-3M-6.5 -32l5-3M-2 -47l3 4M12 -47l-3 4" color="#F2504F" width={3.4} />
    </>
  );
}

export const CANDY_SCENE: SceneDefinition = {
  backdropLayers: [
    createDistantCloudLayer("#FFF0F7"),
    {
      kind: "silhouette",
      path: "c0-70 84-70 84 0c0-40 60-40 60 0c0-56 76-56 76 0",
      color: "#FAD0EA",
      y: -36,
      tileWidth: 220,
    },
    { kind: "silhouette", path: "c6-34 64-34 70 0c6-22 54-22 60 0", color: "#BDEEDD", y: -22, tileWidth: 130 },
    { kind: "scatter", path: "l4 3", color: "#FFFFFF", spacing: 66, strokeWidth: 3 },
  ],
  groundLayers: [
    { kind: "scatter", path: "l7-4", color: "#FFF0B3", spacing: 58, strokeWidth: 4.5 },
    { kind: "scatter", path: "l6 5", color: "#8FDAF7", spacing: 67, strokeWidth: 4.5 },
    {
      kind: "silhouette",
      path: "a9 9 0 0 1 9 9v3a9 9 0 0 0 18 0v-3a9 9 0 0 1 18 0a10 8 0 0 0 20 0q2-9 19-9",
      color: "#FFF6FA",
      y: 12,
      tileWidth: 84,
    },
  ],
  motifs: {
    landmark: { left: <Lollipop />, right: <IceCream /> },
    groundCharacter: { left: <GingerbreadMan />, right: <Cupcake /> },
    skyCharacter: { left: <WrappedCandy />, right: <Doughnut /> },
    groundFiller: { left: <CandyCane />, right: <CandyCane /> },
    skyFiller: {
      left: <CloudShape color="#FFF6FA" shadowColor="#FFDDEE" />,
      right: <CloudShape color="#E3F5FF" shadowColor="#C9E9FC" />,
    },
  },
  thumbnailMotif: (
    <G transform="translate(0 10) scale(2.3)">
      <Cupcake />
    </G>
  ),
};

import type { ReactElement } from "react";
import { Circle, Ellipse, G, Path } from "react-native-svg";

import { CloudShape } from "../../primitives/CloudShape";
import { RoundedShape } from "../../primitives/RoundedShape";
import { SmilingFace } from "../../primitives/SmilingFace";
import { Stroke } from "../../primitives/Stroke";
import { createDistantCloudLayer, createGrassLayer } from "../commonLayers";
import { RoundTree } from "../motifs/RoundTree";
import type { SceneDefinition } from "../sceneDefinition";

function AppleTree(): ReactElement {
  return (
    <>
      <Stroke d="M-4 -4v-60" color="#A9713F" width={11} />
      <Path d="M-30 -54a22 22 0 0 1-6-41a29 29 0 0 1 57-6a24 24 0 0 1 2 47Z" fill="#43AB6B" />
      <Path d="M-32 -72a15 15 0 0 1 1-26a23 23 0 0 1 45-2a16 16 0 0 1-14 27a22 22 0 0 1-32 1Z" fill="#62C783" />
      <Stroke d="M-4 -50l-12-14M-4 -46l14-18" color="#A9713F" width={6} />
      <Stroke d="M-28 -84h.01M-5 -108h.01M4 -84h.01M27 -74h.01M-33 -65h.01" color="#F2605C" width={10} />
    </>
  );
}

function Windmill(): ReactElement {
  return (
    <>
      <RoundedShape d="M-11 -78h22l10 74h-42Z" color="#FFF6E6" radius={4} />
      <Path d="M5 -80h10l10 76q0 4-4 4h-9Z" fill="#F0DDBF" />
      <RoundedShape d="M-15 -78q15-34 30 0Z" color="#F2605C" radius={3} />
      <Stroke d="M0 -50v4" color="#6FB5F2" width={9} />
      <G transform="translate(0 -88) rotate(28)">
        <RoundedShape
          d="M1 -12v-28h10v28ZM12 1h28v10H12ZM-1 12v28h-10V12ZM-12 -1h-28v-10h28Z"
          color="#FFFFFF"
          radius={2}
        />
        <Stroke d="M0 -42v84M-42 0h84" color="#A9713F" width={3.5} />
      </G>
      <Circle cx={0} cy={-88} r={5} fill="#FFD978" />
    </>
  );
}

function Sheep(): ReactElement {
  return (
    <>
      <Stroke d="M-13 -12v10M-5 -12v10M8 -12v10" color="#5B5F80" width={5} />
      <Stroke d="M-18 -23h.01M-10 -31h.01M3 -31h.01M8 -20h.01M-2 -18h.01M-12 -18h.01" color="#FFFFFF" width={21} />
      <Stroke d="M10 -34l-6 4M28 -34l5 4" color="#E6B99B" width={6} />
      <Ellipse cx={19} cy={-28} rx={12} ry={12.5} fill="#FFE3CC" />
      <Stroke d="M13 -39h.01M19 -42h.01M25 -39h.01" color="#FFFFFF" width={10} />
      <SmilingFace x={19} y={-27} scale={0.48} />
    </>
  );
}

function Rabbit(): ReactElement {
  return (
    <>
      <Circle cx={-14} cy={-8} r={6} fill="#FFFFFF" />
      <Ellipse cx={0} cy={-13} rx={14} ry={14} fill="#B98A62" />
      <Stroke d="M-3 -40l-3-17M9 -40l4-17" color="#B98A62" width={8} />
      <Stroke d="M-4 -45l-2-11M10 -45l3-11" color="#FFB9C2" width={3.5} />
      <Ellipse cx={3} cy={-32} rx={15} ry={12.5} fill="#D2A47A" />
      <Ellipse cx={3} cy={-10} rx={8} ry={9} fill="#FFF6E6" />
      <SmilingFace x={3} y={-31} scale={0.55} />
    </>
  );
}

function SmilingCloud(): ReactElement {
  return (
    <>
      <G transform="scale(.92)">
        <CloudShape />
        <SmilingFace x={-1} y={4} scale={0.85} />
      </G>
    </>
  );
}

function HotAirBalloon(): ReactElement {
  return (
    <>
      <Stroke d="M-9 18l3 13M9 18l-3 13" color="#A9713F" width={1.6} />
      <Path d="M-9 20C-46 -10-26 -40 0 -40S46 -10 9 20Z" fill="#F2605C" />
      <Path d="M-5 20C-26 -10-16 -40 0 -40S26 -10 5 20Z" fill="#FFF6E6" />
      <Path d="M-2 20C-9 -10-7 -40 0 -40S9 -10 2 20Z" fill="#3DBDAB" />
      <Stroke d="M-9 20h18" color="#FFD978" width={4} />
      <RoundedShape d="M-7 30h14l-2 8h-10Z" color="#C98B55" radius={2} />
    </>
  );
}

function RainbowCloud(): ReactElement {
  return (
    <>
      <Stroke d="M-43 0a43 43 0 0 1 86 0" color="#F2807C" width={7} />
      <Stroke d="M-36.5 0a36.5 36.5 0 0 1 73 0" color="#FFD978" width={7} />
      <Stroke d="M-30 0a30 30 0 0 1 60 0" color="#7EDB95" width={7} />
      <G transform="translate(0 -1) scale(1.2)">
        <SmilingCloud />
      </G>
    </>
  );
}

export const CLOUDS_SCENE: SceneDefinition = {
  backdropLayers: [
    createDistantCloudLayer("#DDF1FF"),
    {
      kind: "silhouette",
      path: "a24 24 0 0 1 38-14a32 32 0 0 1 60 4a20 20 0 0 1 32 14a26 26 0 0 1 46-10a30 30 0 0 1 54 6",
      color: "#E9F6FF",
      y: -62,
      tileWidth: 230,
    },
    { kind: "silhouette", path: "q95 30 190 0t190 0", color: "#B4E6AB", y: -42, tileWidth: 380 },
    { kind: "silhouette", path: "q110-26 220 0t220 0", color: "#9ADD9D", y: -24, tileWidth: 440 },
  ],
  groundLayers: [
    createGrassLayer("#6CC47C"),
    { kind: "scatter", path: "h.01", color: "#FFFFFF", spacing: 96, strokeWidth: 4.5 },
  ],
  motifs: {
    landmark: { left: <AppleTree />, right: <Windmill /> },
    groundCharacter: { left: <Sheep />, right: <Rabbit /> },
    skyCharacter: { left: <SmilingCloud />, right: <HotAirBalloon /> },
    groundFiller: { left: <RoundTree />, right: <RoundTree /> },
    skyFiller: { left: <CloudShape />, right: <CloudShape /> },
  },
  thumbnailMotif: (
    <G transform="translate(0 -66) scale(1.45)">
      <RainbowCloud />
    </G>
  ),
};

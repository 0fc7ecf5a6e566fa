import type { ReactElement } from "react";
import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import { FACE_COLOR } from "../../colors";
import { RoundedShape } from "../../primitives/RoundedShape";
import { SmilingFace } from "../../primitives/SmilingFace";
import { Stroke } from "../../primitives/Stroke";
import type { SceneDefinition } from "../sceneDefinition";

function Rocket(): ReactElement {
  return (
    <>
      <RoundedShape d="M-16 -52q-16 12-14 42l16-14h28l16 14q2-30-14-42Z" color="#F2605C" radius={3} />
      <RoundedShape d="M-9 -24h18l3 9h-24Z" color="#7482AD" radius={2} />
      <Path d="M0 -132c28 24 27 72 16 110h-32c-11-38-12-86 16-110Z" fill="#F4F7FF" />
      <Path d="M0 -132c28 24 27 72 16 110H7c9-38 12-80-7-110Z" fill="#D3DCF2" />
      <Path d="M0 -133q14 12 19 31q-19-6-38 0q5-19 19-31Z" fill="#F2605C" />
      <Circle cx={0} cy={-79} r={13} fill="#47507F" />
      <Circle cx={0} cy={-79} r={9} fill="#8FDAF7" />
    </>
  );
}

function FlyingRocket(): ReactElement {
  return (
    <>
      <RoundedShape d="M-9 -13h18q2 16-9 28q-11-12-9-28Z" color="#FF9E4D" radius={2} />
      <Path d="M-5 -14h10q1 11-5 18q-6-7-5-18Z" fill="#FFE9A0" />
      <Rocket />
    </>
  );
}

function LaunchingRocket(): ReactElement {
  return (
    <>
      <G transform="translate(-8 -26) rotate(6) scale(.85)">
        <FlyingRocket />
      </G>
    </>
  );
}

function Crystals(): ReactElement {
  return (
    <>
      <RoundedShape
        d="M-6 -1l-3-30l9-12l9 12L6 -1ZM-9 -1l-13-14v-11l10 4ZM9 -1l4-18l10-4v10Z"
        color="#5FD9D0"
        radius={1}
      />
      <Path d="M0 -43l9 12L6 0H0Z" fill="#B5F5EE" />
    </>
  );
}

function RadarDish(): ReactElement {
  return (
    <>
      <Stroke d="M-20 -2l14-78L8 -2M-16 -24h20M-12 -48H0" color="#8F9BC7" width={5} />
      <G transform="translate(-2 -90) rotate(32)">
        <Stroke d="M-16 -6L0 -30l16 24" color="#8F9BC7" width={3} />
        <RoundedShape d="M-31 -6h62c-8 28-54 28-62 0Z" color="#D3DCF2" radius={2} />
        <Stroke d="M-31 -6h62" color="#F4F7FF" width={6} />
        <Circle cx={0} cy={-31} r={5} fill="#FF8FA0" />
      </G>
    </>
  );
}

function Astronaut(): ReactElement {
  return (
    <>
      <Stroke d="M-6 -16v11M6 -16v11M-10 -29l-8 9M10 -29l12-9" color="#E3E9F8" width={10} />
      <Rect x={-12} y={-36} width={24} height={24} rx={8} fill="#F4F7FF" />
      <Rect x={-6} y={-27} width={12} height={8} rx={2} fill="#4DB5F0" />
      <Circle cx={0} cy={-49} r={19} fill="#F4F7FF" />
      <Rect x={-14} y={-60} width={28} height={23} rx={11} fill="#FFD9B8" />
      <SmilingFace x={0} y={-48} scale={0.55} />
    </>
  );
}

function Alien(): ReactElement {
  return (
    <>
      <Stroke d="M-7 -10v7M7 -10v7M-14 -22l-8 5M14 -22l9-9" color="#62C77E" width={6} />
      <Stroke d="M-7 -40l-5-12M7 -40l5-12" color="#62C77E" width={2.6} />
      <Stroke d="M-12 -53h.01M12 -53h.01" color="#FFE38A" width={7} />
      <Rect x={-17} y={-44} width={34} height={37} rx={16} fill="#8FE89F" />
      <SmilingFace x={0} y={-27} scale={0.66} />
    </>
  );
}

function RingedPlanet({ color, ringColor }: { color: string; ringColor: string }): ReactElement {
  return (
    <>
      <G transform="rotate(-18)">
        <Stroke d="M-38 0a38 12 0 0 1 76 0" color={ringColor} width={5} />
        <Circle cx={0} cy={-2} r={24} fill={color} />
        <Stroke d="M-38 0a38 12 0 0 0 76 0" color={ringColor} width={5} />
      </G>
    </>
  );
}

function SmilingPlanet(): ReactElement {
  return (
    <>
      <RingedPlanet color="#5FD9D0" ringColor="#FFB3CF" />
      <SmilingFace x={-2} y={-7} scale={0.66} />
    </>
  );
}

function FlyingSaucer(): ReactElement {
  return (
    <>
      <Circle cx={0} cy={-7} r={19} fill="#9EDBFF" />
      <Circle cx={0} cy={-7} r={12} fill="#8FE89F" />
      <Stroke d="M-4 -10h.01M4 -10h.01" color={FACE_COLOR} width={3.6} />
      <Ellipse cx={0} cy={8} rx={36} ry={12} fill="#FF8FB8" />
      <Stroke d="M-22 7h.01M-8 11h.01M8 11h.01M22 7h.01" color="#FFF3C4" width={6} />
      <Stroke d="M-12 26l-3 8M0 27v9M12 26l3 8" color="#5FD9D0" width={2.5} />
    </>
  );
}

export const SPACE_SCENE: SceneDefinition = {
  backdropLayers: [
    { kind: "scatter", path: "h.01", color: "#9FB0EE", spacing: 30, strokeWidth: 1.7 },
    { kind: "scatter", path: "v8m-4-4h8", color: "#FFFFFF", spacing: 78, strokeWidth: 1.6 },
    {
      kind: "silhouette",
      path: "l22-28q4-5 10-5h22q6 0 9 6l16 33h40l16-18q4-4 9-4h14l14-22q3-4 8-4h16q6 0 8 6l14 36h32",
      color: "#5E3F74",
      y: -34,
      tileWidth: 250,
    },
    { kind: "silhouette", path: "q70-20 140 0t140 0", color: "#8C4E70", y: -20, tileWidth: 280 },
  ],
  groundLayers: [
    { kind: "scatter", path: "c-18 0-18 9 0 9s18-9 0-9m-9 4.5h18", color: "#9E4C5F", spacing: 92, strokeWidth: 5 },
    { kind: "scatter", path: "h1", color: "#D47F86", spacing: 53, strokeWidth: 4 },
  ],
  motifs: {
    landmark: { left: <LaunchingRocket />, right: <RadarDish /> },
    groundCharacter: { left: <Alien />, right: <Astronaut /> },
    skyCharacter: { left: <FlyingSaucer />, right: <SmilingPlanet /> },
    groundFiller: { left: <Crystals />, right: <Crystals /> },
    skyFiller: {
      left: <RingedPlanet color="#FF9585" ringColor="#FFE3CC" />,
      right: <RingedPlanet color="#6FB5F2" ringColor="#B5F5EE" />,
    },
  },
  thumbnailMotif: (
    <G transform="translate(0 -72) scale(1.8)">
      <SmilingPlanet />
    </G>
  ),
};

import type { ReactElement } from "react";
import { Circle, Ellipse, G, Path } from "react-native-svg";

import { FACE_COLOR } from "../../colors";
import { CloudShape } from "../../primitives/CloudShape";
import { RoundedShape } from "../../primitives/RoundedShape";
import { SmilingFace } from "../../primitives/SmilingFace";
import { Stroke } from "../../primitives/Stroke";
import { PineTree } from "../motifs/PineTree";
import type { SceneDefinition } from "../sceneDefinition";

function SnowyPine(): ReactElement {
  return (
    <>
      <G transform="scale(2.2)">
        <PineTree color="#3FA08F" shadowColor="#2F887D" />
        <RoundedShape
          d="M0 -57l8 12q-3 3-5-1q-3 4-6 0q-2 4-5 1ZM-7.5 -36h15l2 3q-3 3-5.5-1q-4 4-8 0q-2.5 4-5.5 1Z"
          color="#FFFFFF"
          radius={1.5}
        />
      </G>
    </>
  );
}

function Snowman(): ReactElement {
  return (
    <>
      <Stroke d="M-14 -30l-15-10m5 3v-7M14 -30l15-10m-5 3v-7" color="#8A5F42" width={2.6} />
      <Circle cx={0} cy={-19} r={21} fill="#D3E4F7" />
      <Circle cx={-1.5} cy={-21} r={19} fill="#FFFFFF" />
      <Circle cx={0} cy={-50} r={16} fill="#FFFFFF" />
      <Stroke d="M-12 -37q12 5 24 0M8 -35l3 11" color="#F2605C" width={6} />
      <RoundedShape d="M-14 -63h5v-13H9v13h5Z" color="#47507F" radius={2} />
      <Stroke d="M-1 -24h.01M-1 -14h.01" color="#47507F" width={4} />
      <SmilingFace x={0} y={-50} scale={0.6} />
      <RoundedShape d="M0 -51l8 2l-8 1Z" color="#FF8552" radius={1} />
    </>
  );
}

function Penguin(): ReactElement {
  return (
    <>
      <Stroke d="M-14 -28l-8 12M14 -28l10-8" color="#3A4270" width={7} />
      <Ellipse cx={0} cy={-25} rx={18} ry={24} fill="#3A4270" />
      <Path d="M0 -37c-12-12-17 4-11 11C-20 2 20 2 11 -26C17 -33 12 -49 0 -37Z" fill="#FFFFFF" />
      <Stroke d="M-6 -33h.01M6 -33h.01" color={FACE_COLOR} width={4} />
      <RoundedShape d="M-2 -29h4l-2 3ZM-12 -2h7v1h-7ZM5 -2h7v1H5Z" color="#FFA53D" radius={1.5} />
      <RoundedShape d="M-11 -45q11-18 22 0Z" color="#FF8FA0" radius={2} />
      <Circle cx={0} cy={-57} r={4.5} fill="#FFFFFF" />
    </>
  );
}

function Snowflake(): ReactElement {
  return (
    <Stroke
      d="M0 -24v48M-21 -12l42 24M-21 12l42-24M-6 -20l6 6l6-6M-6 20l6-6l6 6M-20 -5l8-2l-2-8M20 5l-8 2l2 8M-20 5l8 2l-2 8M20 -5l-8-2l2-8"
      color="#FFFFFF"
      width={3}
    />
  );
}

function SnowCloud(): ReactElement {
  return (
    <>
      <G transform="translate(0 -12) scale(.85)">
        <CloudShape />
        <SmilingFace x={-1} y={4} scale={0.85} />
      </G>
      <Stroke d="M-24 22h.01M-8 30h.01M8 21h.01M24 29h.01" color="#FFFFFF" width={6} />
    </>
  );
}

export const SNOW_SCENE: SceneDefinition = {
  backdropLayers: [
    { kind: "silhouette", path: "l60-70l56 66l54-46l70 50", color: "#AAC4EA", y: -40, tileWidth: 240 },
    {
      kind: "row",
      path: "m60 0l19 23l-11-4l-8 8l-8-8l-12 4Zm110 20l22 16l-13-2l-8 6l-7-6l-13 2Z",
      color: "#FFFFFF",
      y: -109,
      tileWidth: 240,
      strokeWidth: 3,
      fill: "#FFFFFF",
    },
    { kind: "silhouette", path: "q90-24 180 0t180 0", color: "#C9DDF5", y: -28, tileWidth: 360 },
    { kind: "scatter", path: "h.01", color: "#FFFFFF", spacing: 40, strokeWidth: 4 },
  ],
  groundLayers: [
    { kind: "scatter", path: "q12-6 26 0", color: "#CBDFF5", spacing: 90, strokeWidth: 3 },
    { kind: "silhouette", path: "q30 12 60 0t60 0", color: "#D3E3F7", y: 24, tileWidth: 120 },
  ],
  motifs: {
    landmark: { left: <SnowyPine />, right: <SnowyPine /> },
    groundCharacter: { left: <Snowman />, right: <Penguin /> },
    skyCharacter: { left: <Snowflake />, right: <SnowCloud /> },
    groundFiller: {
      left: <PineTree color="#6FBDB3" shadowColor="#55A79F" />,
      right: <PineTree color="#6FBDB3" shadowColor="#55A79F" />,
    },
    skyFiller: { left: <Snowflake />, right: <Snowflake /> },
  },
  thumbnailMotif: (
    <G transform="translate(0 10) scale(1.8)">
      <Snowman />
    </G>
  ),
};

import type { ReactElement } from "react";
import { Ellipse, G, Path } from "react-native-svg";

import { CHEEK_COLOR, FACE_COLOR } from "../../colors";
import { RoundedShape } from "../../primitives/RoundedShape";
import { SmilingFace } from "../../primitives/SmilingFace";
import { Stroke } from "../../primitives/Stroke";
import type { SceneDefinition } from "../sceneDefinition";

function Kelp(): ReactElement {
  return (
    <>
      <Path d="M-14 0c-18-24 4-38-10-62s2-42 2-66c20 24 4 40 16 62s-4 42 2 66Z" fill="#1F9E8E" />
      <Path d="M2 0c-6-22 10-32 4-52s10-32 16-48c8 22-6 30 0 50S8 -20 12 0Z" fill="#5FD3A0" />
      <Stroke d="M7 -6c-2-18 12-28 7-46s4-24 6-34" color="#8FE8BE" width={1.8} />
    </>
  );
}

function Coral({ color }: { color: string }): ReactElement {
  return (
    <>
      <Stroke
        d="M0 -3q-2-14 2-28q2-8 8-20M2 -31q-8-8-7-23M-4 -42l-8-5M6 -41q6 0 11-4M0 -10q-14-8-16-26M-12 -22q-7 0-11-5M0 -13q14-4 19-20M12 -21q7 2 12-2"
        color={color}
        width={5.5}
      />
      <Stroke
        d="M10 -51h.01M-5 -54h.01M-12 -47h.01M17 -45h.01M-16 -36h.01M-23 -27h.01M19 -33h.01M24 -23h.01"
        color="#FFF3EA"
        width={2}
      />
    </>
  );
}

function TallCoral(): ReactElement {
  return (
    <>
      <G transform="translate(-2 4) scale(2.1)">
        <Coral color="#FFA9A0" />
      </G>
    </>
  );
}

function Crab(): ReactElement {
  return (
    <>
      <Stroke
        d="M-14 -10l-10 8M-8 -7l-5 7M14 -10l10 8M8 -7l5 7M-15 -18q-10-2-10-12M15 -18q10-2 10-12"
        color="#E0504F"
        width={3.5}
      />
      <Path d="M-27 -43a8.5 8.5 0 1 0 7 1l-4 8ZM27 -43a8.5 8.5 0 1 1-7 1l4 8Z" fill="#F76C62" />
      <Ellipse cx={0} cy={-17} rx={20} ry={14} fill="#F76C62" />
      <SmilingFace x={0} y={-17} scale={0.62} />
    </>
  );
}

function Octopus(): ReactElement {
  return (
    <>
      <Stroke d="M-12 -22q-6 16-17 8M-6 -20q0 16-10 16M6 -20q0 16 10 16M12 -22q6 16 17 8" color="#9B52C4" width={8} />
      <Ellipse cx={0} cy={-36} rx={21} ry={20} fill="#B672DE" />
      <Stroke d="M-9 -49h.01M-2 -52h.01" color="#E9BDF5" width={5} />
      <SmilingFace x={0} y={-33} scale={0.7} />
    </>
  );
}

function Clownfish(): ReactElement {
  return (
    <>
      <RoundedShape d="M-18 0l-15-13q4 13 0 26ZM-8 -16q8-13 20-2ZM-4 16q6 9 13 1Z" color="#F2603F" radius={3} />
      <Ellipse cx={4} cy={0} rx={28} ry={19} fill="#FF8552" />
      <Path
        d="M-14 -14.5l8-3.3q6 17.8 0 35.6l-8-3.3q5-14.5 0-29ZM3 -19q4 0 8 .6q-5 18.4 0 36.8q-4 .6-8 .6q-4-19 0-38Z"
        fill="#FFFFFF"
      />
      <Stroke d="M21 -5h.01" color={FACE_COLOR} width={5.5} />
      <Stroke d="M16 4h.01" color={CHEEK_COLOR} width={6} />
      <Stroke d="M22 5q4 3 7-1" color={FACE_COLOR} width={1.8} />
    </>
  );
}

function Whale(): ReactElement {
  return (
    <>
      <Stroke d="M12 -20q0-14-9-13M12 -20q0-14 9-13" color="#FFFFFF" width={3} />
      <RoundedShape
        d="M36 6c0-30-44-30-50-4q-10 4-12-8q8-4 7-12q-7 0-10 6q-4-5-10-3q0 8 7 10c0 24 18 29 38 29q30 0 30-18Z"
        color="#3A7FD0"
        radius={2}
      />
      <Path d="M-16 20q26-10 53-8q-5 14-31 14q-13 0-22-6Z" fill="#D5EEFF" />
      <RoundedShape d="M0 12q-2 10-10 10q-2-7 2-11Z" color="#2C68B5" radius={1} />
      <SmilingFace x={17} y={-1} scale={0.6} />
    </>
  );
}

function FishSchool(): ReactElement {
  return (
    <>
      <Path
        d="M-30 -10q12-14 24 0q-12 14-24 0l-7 6v-12ZM6 -16q12-14 24 0q-12 14-24 0l-7 6v-12ZM-6 12q12-14 24 0q-12 14-24 0l-7 6V6Z"
        fill="#FFE38A"
      />
      <Stroke d="M-12 -11h.01M24 -17h.01M12 11h.01" color={FACE_COLOR} width={2.6} />
    </>
  );
}

export const OCEAN_SCENE: SceneDefinition = {
  backdropLayers: [
    { kind: "silhouette", path: "q32.5-16 65 0t65 0", color: "#56C1E7", y: -138, tileWidth: 130 },
    { kind: "silhouette", path: "q42.5 18 85 0t85 0", color: "#46B5E3", y: -92, tileWidth: 170 },
    {
      kind: "scatter",
      path: "a4.5 4.5 0 1 0 .1 0m8-9a2.2 2.2 0 1 0 .1 0",
      color: "#D2F5FC",
      spacing: 64,
      strokeWidth: 1.5,
    },
    {
      kind: "silhouette",
      path: "a26 30 0 0 1 46-16a22 22 0 0 1 36 14q24 14 50 4a24 36 0 0 1 46-14a20 20 0 0 1 32 12",
      color: "#3AA5D8",
      y: -40,
      tileWidth: 210,
    },
    {
      kind: "row",
      path: "q-8-12 0-24t0-22m12 46q8-10 2-18t2-16",
      color: "#2F98C8",
      y: -14,
      tileWidth: 74,
      strokeWidth: 6,
    },
    { kind: "silhouette", path: "q75-18 150 0t150 0", color: "#E8C98A", y: -20, tileWidth: 300 },
  ],
  groundLayers: [
    { kind: "scatter", path: "q6-5 12 0t12 0", color: "#E8C98A", spacing: 74, strokeWidth: 2.5 },
    { kind: "scatter", path: "h2", color: "#FFF8E6", spacing: 56, strokeWidth: 5 },
  ],
  motifs: {
    landmark: { left: <Kelp />, right: <TallCoral /> },
    groundCharacter: { left: <Crab />, right: <Octopus /> },
    skyCharacter: { left: <Clownfish />, right: <Whale /> },
    groundFiller: { left: <Coral color="#FF9E6B" />, right: <Coral color="#3DBDAB" /> },
    skyFiller: { left: <FishSchool />, right: <FishSchool /> },
  },
  thumbnailMotif: (
    <G transform="translate(2 -72) scale(2)">
      <Clownfish />
    </G>
  ),
};

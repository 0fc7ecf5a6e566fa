import type { ReactElement } from "react";
import { Circle, Ellipse, G, Path } from "react-native-svg";

import { CHEEK_COLOR, FACE_COLOR } from "../../colors";
import { RoundedShape } from "../../primitives/RoundedShape";
import { SmilingFace } from "../../primitives/SmilingFace";
import { Stroke } from "../../primitives/Stroke";
import { Butterfly } from "../motifs/Butterfly";
import { Fern } from "../motifs/Fern";
import type { SceneDefinition } from "../sceneDefinition";

function PalmTree(): ReactElement {
  return (
    <>
      <Stroke d="M-16 -4q-4-54 12-98" color="#B9834F" width={10} />
      <Stroke d="M-20 -30h7M-18 -52l7 1M-14 -74l7 2" color="#96663B" width={2} />
      <Path d="M-4 -104q-34-8-42 30q26-6 42-30q16 24 42 30q-6-38-42-30Z" fill="#23905C" />
      <Path
        d="M-4 -102q-24-30-50-2q26 8 50 2q26 8 52-2q-26-28-52 2q26-10 24-34q-22 6-24 34q0-28-24-32q-2 24 24 32Z"
        fill="#3DB673"
      />
      <Stroke d="M-10 -96h.01M2 -95h.01" color="#7A5540" width={11} />
    </>
  );
}

function Giraffe(): ReactElement {
  return (
    <>
      <Stroke d="M-28 -36v33M-18 -36v33M-2 -36v33" color="#F0B545" width={7} />
      <Path d="M-34 -42q0-16 26-16l6-52h15L6 -44q0 14-20 14t-20-12Z" fill="#FFCF66" />
      <Stroke d="M3 -122l-2-11M15 -122l2-11" color="#B9773A" width={3.5} />
      <Stroke d="M-3 -119l-7-3M21 -119l7-3" color="#F0B545" width={6} />
      <Ellipse cx={9} cy={-111} rx={15} ry={14} fill="#FFCF66" />
      <Stroke d="M4 -88h.01M2 -74h.01M0 -59h.01M-12 -48h.01M-25 -45h.01" color="#D98E3F" width={7} />
      <SmilingFace x={9} y={-110} scale={0.58} />
    </>
  );
}

function Monkey(): ReactElement {
  return (
    <>
      <Stroke d="M-10 -8q-20 2-18-14q2-8 8-4" color="#96603B" width={4.5} />
      <Stroke d="M-9 -22l-7 10M9 -22q12-2 15-14M-5 -4h-7M5 -4h7" color="#96603B" width={7} />
      <Ellipse cx={0} cy={-15} rx={12} ry={14} fill="#A9713F" />
      <Stroke d="M-17 -40h.01M17 -40h.01M0 -13h.01" color="#F5CFA6" width={12} />
      <Circle cx={0} cy={-40} r={17} fill="#A9713F" />
      <Path d="M0 -47c-11-11-19 3-12 9c-5 17 29 17 24 0c7-6-1-20-12-9Z" fill="#FFE3C2" />
      <SmilingFace x={0} y={-38} scale={0.55} />
    </>
  );
}

function Elephant(): ReactElement {
  return (
    <>
      <Stroke d="M-20 -14v9M0 -14v9" color="#8CA3C7" width={11} />
      <Ellipse cx={-10} cy={-22} rx={21} ry={16} fill="#A3B8D9" />
      <Stroke d="M20 -27q14 4 13-14" color="#A3B8D9" width={8} />
      <Circle cx={11} cy={-32} r={15} fill="#A3B8D9" />
      <Ellipse cx={-2} cy={-32} rx={10} ry={13} fill="#8CA3C7" />
      <Ellipse cx={-2} cy={-32} rx={5.5} ry={8} fill="#F2C2CF" />
      <Stroke d="M16 -36h.01" color={FACE_COLOR} width={4} />
      <Stroke d="M15 -27h.01" color={CHEEK_COLOR} width={6} />
    </>
  );
}

function Toucan(): ReactElement {
  return (
    <>
      <RoundedShape d="M-14 6l-20 12l6 5l18-9Z" color="#2F3557" radius={2} />
      <Ellipse cx={-4} cy={4} rx={18} ry={14} fill="#2F3557" />
      <Circle cx={8} cy={-8} r={13} fill="#2F3557" />
      <Circle cx={11} cy={-6} r={9} fill="#FFF6DA" />
      <RoundedShape d="M-4 2q-24-2-26-26q22 2 26 26Z" color="#47507F" radius={2} />
      <RoundedShape d="M18 -16q20-2 22 14H18Z" color="#FFA53D" radius={1.5} />
      <Path d="M33 -14q7 4 8.5 13.5H33Z" fill="#F2504F" />
      <Stroke d="M12 -9h.01" color={FACE_COLOR} width={4} />
    </>
  );
}

function SmallButterfly(): ReactElement {
  return (
    <>
      <G transform="scale(.7)">
        <Butterfly color="#4DB5F0" accentColor="#3DBDAB" />
      </G>
    </>
  );
}

export const JUNGLE_SCENE: SceneDefinition = {
  backdropLayers: [
    {
      kind: "silhouette",
      path: "a30 30 0 0 1 52-14a34 34 0 0 1 62 12a26 26 0 0 1 46 12a40 40 0 0 1 70-10",
      color: "#C4EBB6",
      y: -132,
      tileWidth: 230,
    },
    {
      kind: "silhouette",
      path: "a26 26 0 0 1 44-12a30 30 0 0 1 54 10a22 22 0 0 1 36 10a32 32 0 0 1 56-8",
      color: "#A9DFA5",
      y: -86,
      tileWidth: 190,
    },
    {
      kind: "silhouette",
      path: "q-4-24 8-36q12 14 10 32q8-18 26-20q0 18-10 28q16-10 30-2q-6-18 2-30q14 12 14 28q10-10 24 0",
      color: "#6FC484",
      y: -26,
      tileWidth: 104,
    },
  ],
  groundLayers: [
    { kind: "scatter", path: "l-6-8m9 8v-12m3 12l6-8", color: "#3C9A5F", spacing: 68, strokeWidth: 3 },
    { kind: "scatter", path: "h.01", color: "#FFD978", spacing: 107, strokeWidth: 5 },
  ],
  motifs: {
    landmark: { left: <PalmTree />, right: <Giraffe /> },
    groundCharacter: { left: <Monkey />, right: <Elephant /> },
    skyCharacter: { left: <Toucan />, right: <Butterfly color="#F2709F" accentColor="#FFC95C" /> },
    groundFiller: {
      left: <Fern color="#1F8556" veinColor="#62C783" />,
      right: <Fern color="#1F8556" veinColor="#62C783" />,
    },
    skyFiller: { left: <SmallButterfly />, right: <SmallButterfly /> },
  },
  thumbnailMotif: (
    <G transform="translate(0 10) scale(2.3)">
      <Monkey />
    </G>
  ),
};

import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { FACE_COLOR } from "../../colors";
import { CloudShape } from "../../primitives/CloudShape";
import { RoundedShape } from "../../primitives/RoundedShape";
import { SmilingFace } from "../../primitives/SmilingFace";
import { Stroke } from "../../primitives/Stroke";
import { createDistantCloudLayer } from "../commonLayers";
import { Butterfly } from "../motifs/Butterfly";
import type { SceneDefinition } from "../sceneDefinition";

function SmilingFlower(): ReactElement {
  return (
    <>
      <Stroke d="M0 0q-5-40 0-80" color="#43AB6B" width={6} />
      <Path d="M-2 -34q-28 0-30-24q26 0 30 24M-2 -40q4-22 30-20q-4 22-30 20" fill="#55C07A" />
      <Stroke d="M0 -119h.01M21 -107h.01M21 -83h.01M0 -71h.01M-21 -83h.01M-21 -107h.01" color="#F2709F" width={27} />
      <Stroke d="M0 -115h.01M17 -105h.01M17 -85h.01M0 -75h.01M-17 -85h.01M-17 -105h.01" color="#FF9FC4" width={17} />
      <Circle cx={0} cy={-95} r={18} fill="#FFF6DA" />
      <SmilingFace x={0} y={-95} scale={0.7} />
    </>
  );
}

function Tulip({ color }: { color: string }): ReactElement {
  return (
    <>
      <Stroke d="M0 0v-30" color="#43AB6B" width={3} />
      <Path d="M0 0q-15-5-14-23q12 6 14 23q2-17 14-23q1 18-14 23" fill="#55C07A" />
      <RoundedShape d="M-9 -47l5 5l4-7l4 7l5-5v10a9 9 0 0 1-18 0Z" color={color} radius={1.5} />
    </>
  );
}

function TallTulips(): ReactElement {
  return (
    <>
      <G transform="translate(-16 0) rotate(-7) scale(1.7)">
        <Tulip color="#6FB5F2" />
      </G>
      <G transform="translate(6 0) rotate(3) scale(2.55)">
        <Tulip color="#FF7F76" />
        <SmilingFace x={0} y={-35} scale={0.3} />
      </G>
    </>
  );
}

function Snail(): ReactElement {
  return (
    <>
      <Stroke d="M-24 -6h38q8 0 8-16" color="#FFD9A8" width={11} />
      <Stroke d="M18 -32l-3-9M26 -32l3-9" color="#E0A872" width={2} />
      <Circle cx={22} cy={-25} r={11} fill="#FFD9A8" />
      <Circle cx={-6} cy={-24} r={18} fill="#3DBDAB" />
      <Stroke d="M-6 -23a3 3 0 0 1 5-3a7 7 0 0 1-9 10a11.5 11.5 0 0 1 8-20" color="#C4F3EA" width={3} />
      <SmilingFace x={22} y={-24} scale={0.45} />
    </>
  );
}

function Ladybug(): ReactElement {
  return (
    <>
      <Stroke d="M-13 -8l-2 7M-3 -8v7M7 -8l2 7M19 -24l1-8M25 -22l5-7" color={FACE_COLOR} width={3} />
      <RoundedShape d="M-24 -9a19 21 0 0 1 38 0Z" color="#F2504F" radius={2} />
      <Stroke d="M-15 -15h.01M-6 -25h.01M0 -14h.01" color={FACE_COLOR} width={7} />
      <Circle cx={19} cy={-15} r={11} fill="#FFE3CC" />
      <SmilingFace x={19.5} y={-14} scale={0.44} />
    </>
  );
}

function Bee(): ReactElement {
  return (
    <>
      <Path d="M-2 -8C-26 -20-8 -40 0 -14C6 -40 26 -22-2 -8Z" fill="#FFFFFF" />
      <RoundedShape d="M-20 0l-8 3l8 3Z" color={FACE_COLOR} radius={1} />
      <Rect x={-22} y={-12} width={48} height={30} rx={15} fill="#FFD24D" />
      <Path d="M-15 -9.7q3-2 6-2.2v29.8q-3-.2-6-2.2ZM-4 -12h6v30h-6Z" fill={FACE_COLOR} />
      <Stroke d="M15 -11q0-7 4-10M20 -8q3-6 8-7" color={FACE_COLOR} width={1.6} />
      <SmilingFace x={14} y={3} scale={0.48} />
    </>
  );
}

export const FLOWERS_SCENE: SceneDefinition = {
  backdropLayers: [
    createDistantCloudLayer("#F4FCF3"),
    { kind: "silhouette", path: "q85-34 170 0t170 0", color: "#D2EFB0", y: -56, tileWidth: 340 },
    {
      kind: "silhouette",
      path: "a17 17 0 0 1 28-6a20 20 0 0 1 36 2a16 16 0 0 1 26 4",
      color: "#B4E48F",
      y: -34,
      tileWidth: 90,
    },
    { kind: "row", path: "v-26m0 11h18", color: "#FFFFFF", y: -4, tileWidth: 18, strokeWidth: 6 },
  ],
  groundLayers: [
    {
      kind: "scatter",
      path: "h.01m4 3h.01m-1.5 4.5h.01m-5 0h.01m-1.5-4.5h.01",
      color: "#FFFFFF",
      spacing: 64,
      strokeWidth: 5,
    },
    { kind: "scatter", path: "h.01", color: "#FF9FC4", spacing: 57, strokeWidth: 6 },
  ],
  motifs: {
    landmark: { left: <SmilingFlower />, right: <TallTulips /> },
    groundCharacter: { left: <Snail />, right: <Ladybug /> },
    skyCharacter: { left: <Bee />, right: <Butterfly color="#4DB5F0" accentColor="#FF9FC4" /> },
    groundFiller: { left: <Tulip color="#FFD24D" />, right: <Tulip color="#F2709F" /> },
    skyFiller: { left: <CloudShape />, right: <CloudShape /> },
  },
  thumbnailMotif: (
    <G transform="translate(0 44) scale(1.35)">
      <SmilingFlower />
    </G>
  ),
};

import type { ReactElement } from "react";
import { Ellipse, G, Path } from "react-native-svg";

import { FACE_COLOR } from "../../colors";
import { RoundedShape } from "../../primitives/RoundedShape";
import { SmilingFace } from "../../primitives/SmilingFace";
import { Stroke } from "../../primitives/Stroke";
import { createGrassLayer } from "../commonLayers";
import { PineTree } from "../motifs/PineTree";
import type { SceneDefinition } from "../sceneDefinition";

function SmilingStar(): ReactElement {
  return (
    <>
      <RoundedShape d="M0 -24l8 16l18 3l-13 13l3 18l-16-8l-16 8l3-18l-13-13l18-3Z" color="#F5C65A" radius={4} />
      <RoundedShape d="M0 -27l8 16l18 3l-13 13l3 18l-16-8l-16 8l3-18l-13-13l18-3Z" color="#FFE9A0" radius={4} />
      <SmilingFace x={0} y={0} scale={0.66} />
    </>
  );
}

function ShootingStar(): ReactElement {
  return (
    <>
      <Stroke d="M8 -4q-16-18-38-20" color="#FF9FCE" width={4} />
      <Stroke d="M4 4q-18-15-44-14" color="#8FDAF7" width={4} />
      <Stroke d="M4 12q-16-10-34-8" color="#9BEBC4" width={4} />
      <G transform="translate(18 10) rotate(16) scale(.65)">
        <SmilingStar />
      </G>
    </>
  );
}

function Constellation(): ReactElement {
  return (
    <>
      <Stroke d="M-36 -14l20-4l16 10l6 22l26 2l6-22L0 -8" color="#7773BD" width={1.2} />
      <Stroke d="M-36 -14h.01M-16 -18h.01M0 -8h.01M6 14h.01M32 16h.01M38 -6h.01" color="#FFF3C4" width={5.5} />
    </>
  );
}

function OwlTree(): ReactElement {
  return (
    <>
      <Stroke d="M-20 -4v-76" color="#7A5540" width={11} />
      <Path d="M-38 -74a20 20 0 0 1-2-36a26 26 0 0 1 50-6a20 20 0 0 1-6 38Z" fill="#2B7F7C" />
      <Stroke d="M-22 -112h.01M-4 -104h.01" color="#38948A" width={24} />
      <Stroke d="M-20 -46q20-12 58-10" color="#7A5540" width={6} />
      <RoundedShape d="M3 -96l8 5h12l8-5v24a14 14 0 0 1-28 0Z" color="#C99A6E" radius={2} />
      <Ellipse cx={17} cy={-67} rx={9} ry={8} fill="#F7E3C3" />
      <Stroke d="M10 -82h.01M24 -82h.01" color="#FFFFFF" width={14} />
      <Stroke d="M11 -82h.01M23 -82h.01" color={FACE_COLOR} width={6.5} />
      <RoundedShape d="M15 -77h4l-2 4ZM10 -58h4v2h-4ZM20 -58h4v2h-4Z" color="#FFB84D" radius={1} />
    </>
  );
}

function TallPine(): ReactElement {
  return (
    <>
      <G transform="scale(2.2)">
        <PineTree color="#38948A" shadowColor="#2B7F7C" />
      </G>
    </>
  );
}

function SleepingFox(): ReactElement {
  return (
    <>
      <Ellipse cx={-4} cy={-15} rx={25} ry={15} fill="#F08A55" />
      <RoundedShape d="M6 -24l1-15l10 8h4l10-8l1 15q4 9-13 16q-17-7-13-16Z" color="#F79E68" radius={2} />
      <Path d="M4 -22q10-1 15 9q5-10 15-9q0 10-15 16q-15-6-15-16Z" fill="#FFF6E6" />
      <Stroke d="M9 -21q3 3 6 1M23 -20q3 2 6-1M18 -11h2" color={FACE_COLOR} width={1.7} />
      <Path d="M-28 -20q8 12 26 9l2 11q-34 3-28-20Z" fill="#DD7240" />
      <Path d="M-5 -11q10 0 15 7q-6 4-15 4q4-5 0-11Z" fill="#FFF6E6" />
    </>
  );
}

function Tent(): ReactElement {
  return (
    <>
      <RoundedShape d="M0 -50l31 47h-62Z" color="#F2807C" radius={3} />
      <Path d="M0 -53l34 50l-3 3H14Z" fill="#D96468" />
      <RoundedShape d="M0 -34q3 20 13 32h-26q10-12 13-32Z" color="#FFE9A0" radius={1.5} />
      <Stroke d="M0 -52v-14" color="#F7E3C3" width={2} />
      <RoundedShape d="M1 -67l12 4l-12 4Z" color="#8FDAF7" radius={1} />
    </>
  );
}

export const STARS_SCENE: SceneDefinition = {
  backdropLayers: [
    { kind: "scatter", path: "h.01", color: "#BDB8F5", spacing: 34, strokeWidth: 1.8 },
    {
      kind: "scatter",
      path: "l1.5 3.4l3.7 .4l-2.8 2.5l.8 3.6l-3.2-1.9l-3.2 1.9l.8-3.6l-2.8-2.5l3.7-.4Z",
      color: "#D9D2F7",
      spacing: 66,
      strokeWidth: 1,
      fill: "#D9D2F7",
    },
    { kind: "silhouette", path: "q90-40 180 0t180 0", color: "#3B4488", y: -52, tileWidth: 360 },
    { kind: "silhouette", path: "q105 26 210 0t210 0", color: "#33547F", y: -26, tileWidth: 420 },
  ],
  groundLayers: [
    createGrassLayer("#3F7790"),
    { kind: "scatter", path: "h.01", color: "#E4F59B", spacing: 88, strokeWidth: 3.5 },
  ],
  motifs: {
    landmark: { left: <OwlTree />, right: <TallPine /> },
    groundCharacter: { left: <SleepingFox />, right: <Tent /> },
    skyCharacter: { left: <SmilingStar />, right: <ShootingStar /> },
    groundFiller: {
      left: <PineTree color="#38948A" shadowColor="#2B7F7C" />,
      right: <PineTree color="#38948A" shadowColor="#2B7F7C" />,
    },
    skyFiller: { left: <Constellation />, right: <Constellation /> },
  },
  thumbnailMotif: (
    <G transform="translate(0 -72) scale(1.9)">
      <SmilingStar />
    </G>
  ),
};

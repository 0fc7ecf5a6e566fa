import type { ReactElement } from "react";
import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import { FACE_COLOR } from "../../colors";
import { CloudShape } from "../../primitives/CloudShape";
import { RoundedShape } from "../../primitives/RoundedShape";
import { SmilingFace } from "../../primitives/SmilingFace";
import { Stroke } from "../../primitives/Stroke";
import { createDistantCloudLayer } from "../commonLayers";
import { Fern } from "../motifs/Fern";
import type { SceneDefinition } from "../sceneDefinition";

function Brontosaurus(): ReactElement {
  return (
    <>
      <Stroke d="M-18 -24v18M12 -24v18" color="#2F9C92" width={12} />
      <Path d="M-56 -44q14 10 24 0q12-16 30-12q4-26 2-56h22q2 40 2 66q0 30-32 30q-38 0-48-28Z" fill="#45BBAE" />
      <Stroke d="M-26 -26v20M4 -24v18" color="#45BBAE" width={12} />
      <Rect x={-1} y={-131} width={43} height={30} rx={15} fill="#45BBAE" />
      <Stroke d="M-22 -42h.01M-10 -47h.01M-11 -35h.01M8 -72h.01M9 -88h.01" color="#9BE3D6" width={7} />
      <SmilingFace x={22} y={-116} scale={0.62} />
    </>
  );
}

function Volcano(): ReactElement {
  return (
    <>
      <RoundedShape d="M-13 -88h26Q24 -36 54 -4H-54Q-24 -36-13 -88Z" color="#A9766E" radius={4} />
      <Path d="M6 -90h11Q28 -38 58 -4l-4 4H24Q10 -40 6 -90Z" fill="#8F615F" />
      <RoundedShape d="M-14 -90h28l5 20q-5 6-8-4q-3 24-9 4q-5-8-8 2q-5 12-7-2l-6 2Z" color="#FF6F52" radius={3} />
      <Stroke d="M-6 -106h.01M6 -110h.01M-4 -118h.01M-16 -124h.01" color="#FFF8EE" width={17} />
    </>
  );
}

function HatchingEgg(): ReactElement {
  return (
    <>
      <Rect x={0} y={-44} width={28} height={30} rx={13} fill="#FF9FB4" />
      <SmilingFace x={14} y={-32} scale={0.52} />
      <RoundedShape
        d="M-3 -22l7 5l5-6l5 6l5-6l5 6l7-5c2 28-36 28-34 0ZM3 -45q8-14 20-2l-6-1l-4 4l-4-3Z"
        color="#FFFBEE"
        radius={1}
      />
      <Stroke d="M6 -10h.01M17 -6h.01M23 -12h.01" color="#9BE3D6" width={5} />
    </>
  );
}

function Stegosaurus(): ReactElement {
  return (
    <>
      <RoundedShape d="M-25 -24l-3-12l11 3l2-13l10 7l8-9l4 12l11-2l-3 14Z" color="#F2605C" radius={2} />
      <Stroke d="M-13 -12v8M7 -12v8" color="#E8A23A" width={9} />
      <Path d="M-40 -22q8 4 14-2c10-20 36-16 42 0q4 16-18 16q-28 0-38-14Z" fill="#FFC95C" />
      <Ellipse cx={22} cy={-21} rx={14} ry={11.5} fill="#FFC95C" />
      <Stroke d="M-14 -22h.01M-5 -28h.01M-3 -18h.01" color="#E8A23A" width={4.5} />
      <SmilingFace x={23} y={-21} scale={0.5} />
    </>
  );
}

function Pterodactyl(): ReactElement {
  return (
    <>
      <RoundedShape
        d="M-4 6L-20 -6Q-34 0-39 16q10-7 16 0q9-6 19 4ZM4 6L20 -2Q34 2 39 18q-10-7-16 0q-9-7-19 2Z"
        color="#D4648A"
        radius={2}
      />
      <Stroke d="M-3 22l-3 9M3 22l3 9" color="#D4648A" width={3} />
      <Stroke d="M0 0v18" color="#F28FAD" width={14} />
      <RoundedShape d="M10 -19l22 6l-22 5Z" color="#F5AE3D" radius={1.5} />
      <RoundedShape d="M-22 -30l22 5l-8 10Z" color="#D4648A" radius={2} />
      <Circle cx={1} cy={-14} r={12} fill="#F28FAD" />
      <Stroke d="M5 -17h.01" color={FACE_COLOR} width={4.5} />
      <Stroke d="M1 -9h.01" color="#FFC9D6" width={5.5} />
    </>
  );
}

export const DINOSAURS_SCENE: SceneDefinition = {
  backdropLayers: [
    createDistantCloudLayer("#FFF0DC"),
    {
      kind: "silhouette",
      path: "l40-44q8-8 16 0l40 46l30-24q7-5 14 0l26 22l40-52q8-9 16 0l48 52",
      color: "#F5C29C",
      y: -44,
      tileWidth: 270,
    },
    { kind: "silhouette", path: "q80 24 160 0t160 0", color: "#D3D98A", y: -30, tileWidth: 320 },
  ],
  groundLayers: [
    { kind: "scatter", path: "l-7-8m7 8v-11m0 11l7-8", color: "#9AB456", spacing: 84, strokeWidth: 4.5 },
    { kind: "scatter", path: "h3", color: "#D9E49B", spacing: 61, strokeWidth: 5 },
  ],
  motifs: {
    landmark: { left: <Brontosaurus />, right: <Volcano /> },
    groundCharacter: { left: <HatchingEgg />, right: <Stegosaurus /> },
    skyCharacter: { left: <CloudShape color="#FFF8EE" shadowColor="#FFE6D1" />, right: <Pterodactyl /> },
    groundFiller: {
      left: <Fern color="#5FA85C" veinColor="#A5D67E" />,
      right: <Fern color="#5FA85C" veinColor="#A5D67E" />,
    },
    skyFiller: {
      left: <CloudShape color="#FFF8EE" shadowColor="#FFE6D1" />,
      right: <CloudShape color="#FFF8EE" shadowColor="#FFE6D1" />,
    },
  },
  thumbnailMotif: (
    <G transform="translate(4 12) scale(2)">
      <Stegosaurus />
    </G>
  ),
};

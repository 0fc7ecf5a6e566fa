import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { Stroke } from "../primitives/Stroke";
import { buildLayerPath, type LayerBounds } from "./buildLayerPath";
import type { SceneLayer } from "./sceneDefinition";

export function SceneLayers({ layers, ...bounds }: LayerBounds & { layers: SceneLayer[] }): ReactElement {
  return (
    <>
      {layers.map((layer, index) => {
        const d = buildLayerPath(layer, bounds);
        if (layer.kind === "silhouette") return <Path key={index} d={d} fill={layer.color} />;

        return <Stroke key={index} d={d} color={layer.color} width={layer.strokeWidth} fill={layer.fill} />;
      })}
    </>
  );
}

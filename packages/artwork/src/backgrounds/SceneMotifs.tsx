import { Fragment, type ReactElement } from "react";
import { G } from "react-native-svg";

import { getMotifPlacements, getThumbnailBaselineY } from "./motifPlacements";
import type { SceneDefinition } from "./sceneDefinition";
import type { SceneLayout } from "./sceneLayout";

export function SceneMotifs({ scene, layout }: { scene: SceneDefinition; layout: SceneLayout }): ReactElement {
  return (
    <>
      {getMotifPlacements(layout).map(({ role, x, y, scale, rightOffsetY = 0 }, index) => (
        <Fragment key={index}>
          <G transform={`translate(${-x} ${y}) scale(${scale})`}>{scene.motifs[role].left}</G>
          <G transform={`translate(${x} ${y + rightOffsetY}) scale(${-scale} ${scale})`}>{scene.motifs[role].right}</G>
        </Fragment>
      ))}
      {layout.isThumbnail && <G transform={`translate(0 ${getThumbnailBaselineY(layout)})`}>{scene.thumbnailMotif}</G>}
    </>
  );
}

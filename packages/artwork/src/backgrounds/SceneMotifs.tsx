import { Fragment, type ReactElement } from "react";
import { G } from "react-native-svg";

import { getMotifPlacements, getThumbnailBaselineY } from "./motifPlacements";
import type { SceneDefinition } from "./sceneDefinition";
import type { SceneLayout } from "./sceneLayout";

/** Areas beside the house that stay free of motifs, because the screen draws something of its own there. */
export type SceneClearance = {
  isLeftGroundClear?: boolean;
  isRightGroundClear?: boolean;
  isLeftSkyClear?: boolean;
  isRightSkyClear?: boolean;
};

type SceneMotifsProps = SceneClearance & { scene: SceneDefinition; layout: SceneLayout };

export function SceneMotifs({
  scene,
  layout,
  isLeftGroundClear,
  isRightGroundClear,
  isLeftSkyClear,
  isRightSkyClear,
}: SceneMotifsProps): ReactElement {
  const omittedLeftRoles = listOmittedRoles(isLeftGroundClear, isLeftSkyClear);
  const omittedRightRoles = listOmittedRoles(isRightGroundClear, isRightSkyClear);

  return (
    <>
      {getMotifPlacements(layout).map(({ role, x, y, scale, rightOffsetY = 0 }, index) => (
        <Fragment key={index}>
          {!omittedLeftRoles.includes(role) && (
            <G transform={`translate(${-x} ${y}) scale(${scale})`}>{scene.motifs[role].left}</G>
          )}
          {!omittedRightRoles.includes(role) && (
            <G transform={`translate(${x} ${y + rightOffsetY}) scale(${-scale} ${scale})`}>
              {scene.motifs[role].right}
            </G>
          )}
        </Fragment>
      ))}
      {layout.isThumbnail && <G transform={`translate(0 ${getThumbnailBaselineY(layout)})`}>{scene.thumbnailMotif}</G>}
    </>
  );
}

function listOmittedRoles(isGroundClear = false, isSkyClear = false): string[] {
  return [...(isGroundClear ? ["landmark", "groundCharacter"] : []), ...(isSkyClear ? ["skyCharacter"] : [])];
}

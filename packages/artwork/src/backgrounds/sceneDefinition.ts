import type { ReactElement } from "react";

/** A layer is one path of any width. `path` holds relative path commands, so that it can start at any point. */
export type SceneLayer =
  /** The filled area between the horizon and an outline at `y`. `path` must end `tileWidth` to the right of its start. */
  | { kind: "silhouette"; path: string; color: string; y: number; tileWidth: number }
  /** A stroked shape at `y`, repeated every `tileWidth`. */
  | { kind: "row"; path: string; color: string; y: number; tileWidth: number; strokeWidth: number; fill?: string }
  /** A stroked shape that is spread over the sky or the ground, about `spacing` apart. */
  | { kind: "scatter"; path: string; color: string; spacing: number; strokeWidth: number; fill?: string };

type MotifPair = { left: ReactElement; right: ReactElement };

/**
 * The drawings of one scene, in scene units. Motifs face right and are mirrored on the right side. The origin of a
 * motif on the ground is its bottom center; the origin of a motif in the sky is its center.
 */
export type SceneDefinition = {
  backdropLayers: SceneLayer[];
  groundLayers: SceneLayer[];
  motifs: {
    /** Tall motifs near the edges, at most 100 x 135. */
    landmark: MotifPair;
    /** Motifs beside the house, at most 75 x 80. */
    groundCharacter: MotifPair;
    /** Motifs above the ground characters, at most 85 x 80. */
    skyCharacter: MotifPair;
    /** Motifs of a few nodes that repeat on the ground. */
    groundFiller: MotifPair;
    /** Motifs of a few nodes that repeat in the sky. */
    skyFiller: MotifPair;
  };
  /** The large motif in the center of a thumbnail, at most 160 x 135, with its origin on the ground. */
  thumbnailMotif: ReactElement;
};

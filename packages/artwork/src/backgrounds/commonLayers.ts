import type { SceneLayer } from "./sceneDefinition";

const SMALL_CLOUD_PATH = "a7 7 0 0 1 3-13a11 11 0 0 1 21-2a7.5 7.5 0 0 1 5 15Z";

export function createDistantCloudLayer(color: string): SceneLayer {
  const path = `m72 14${SMALL_CLOUD_PATH}m104-16${SMALL_CLOUD_PATH}`;

  return { kind: "row", path, color, fill: color, y: -132, tileWidth: 270, strokeWidth: 4 };
}

export function createGrassLayer(color: string): SceneLayer {
  return { kind: "scatter", path: "l-3-5m6 5v-7m3 7l3-5", color, spacing: 70, strokeWidth: 2.2 };
}

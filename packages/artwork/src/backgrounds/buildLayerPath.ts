import type { SceneLayer } from "./sceneDefinition";

/** The area that a layer covers: `halfWidth` to each side, from the horizon to `edgeY` (negative for the sky). */
export type LayerBounds = { halfWidth: number; edgeY: number };

/** The steps of the R2 low-discrepancy sequence, which spreads points evenly and is the same on every render. */
const SCATTER_STEP = { x: 0.754877666, y: 0.569840291 };

function getTileStartXs(halfWidth: number, tileWidth: number): number[] {
  const tilesPerSide = Math.ceil(halfWidth / tileWidth);

  return Array.from({ length: 2 * tilesPerSide }, (_, index) => (index - tilesPerSide) * tileWidth);
}

function buildScatterPath(path: string, spacing: number, { halfWidth, edgeY }: LayerBounds): string {
  const pointCount = Math.round((2 * halfWidth * Math.abs(edgeY)) / spacing ** 2);

  return Array.from({ length: pointCount }, (_, index) => {
    // Starting at a multiple of spacing keeps two layers of one scene from sharing points.
    const sequenceIndex = index + spacing * 10;
    const x = (((sequenceIndex * SCATTER_STEP.x) % 1) * 2 - 1) * halfWidth;
    const y = ((sequenceIndex * SCATTER_STEP.y) % 1) * edgeY;

    return `M${Math.round(x)} ${Math.round(y)}${path}`;
  }).join("");
}

export function buildLayerPath(layer: SceneLayer, bounds: LayerBounds): string {
  if (layer.kind === "scatter") return buildScatterPath(layer.path, layer.spacing, bounds);

  const startXs = getTileStartXs(bounds.halfWidth, layer.tileWidth);
  if (layer.kind === "row") return startXs.map((x) => `M${x} ${layer.y}${layer.path}`).join("");

  return `M${startXs[0] ?? 0} 0V${layer.y}${layer.path.repeat(startXs.length)}V0Z`;
}

/** Returns a slope over the lower half of the ground. A tint on it separates the foreground from the horizon. */
export function buildForegroundPath({ halfWidth, edgeY }: LayerBounds): string {
  const controlY = -halfWidth / 6;

  return `M${-halfWidth} ${edgeY / 2}q${halfWidth / 2} ${controlY} ${halfWidth} 0t${halfWidth} 0V${edgeY}H${-halfWidth}Z`;
}

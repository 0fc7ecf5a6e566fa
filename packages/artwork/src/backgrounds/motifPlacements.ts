import type { SceneDefinition } from "./sceneDefinition";
import type { SceneLayout } from "./sceneLayout";

/** A placement is used once on each side. */
type MotifPlacement = {
  role: keyof SceneDefinition["motifs"];
  /** The distance from the center. */
  x: number;
  y: number;
  scale: number;
  /** Added to `y` on the right side, which breaks the symmetry. */
  rightOffsetY?: number;
};

/** The fraction of the width that the house covers. */
const HOUSE_WIDTH_RATIO = 0.55;
const CHARACTER_RADIUS = 40;
const SKY_CHARACTER_ALTITUDE = { min: 110, max: 195 };
const GROUND_FILLER_SPACING = 62;
const SKY_FILLER_SPACING = 150;
const MAX_FILLER_COUNT = 2;
const THUMBNAIL_MOTIF_HEIGHT = 140;

/** Fractions of `halfWidth` and `groundHeight`. Nearer fillers are larger. */
const FOREGROUND_FILLERS = [
  { xRatio: 0.9, yRatio: 0.26, scale: 0.9 },
  { xRatio: 0.78, yRatio: 0.55, scale: 1.05 },
  { xRatio: 0.92, yRatio: 0.88, scale: 1.25 },
];

/** Returns the y on which a thumbnail's motifs stand: below the horizon if the sky is too low for them. */
export function getThumbnailBaselineY({ skyHeight }: SceneLayout): number {
  return Math.max(THUMBNAIL_MOTIF_HEIGHT - skyHeight, 0);
}

function getThumbnailPlacements(layout: SceneLayout): MotifPlacement[] {
  const { halfWidth, skyHeight, groundHeight } = layout;

  return [
    { role: "skyFiller", x: halfWidth - 36, y: 24 - skyHeight, scale: 0.5 },
    { role: "landmark", x: halfWidth - 28, y: getThumbnailBaselineY(layout), scale: 0.72 },
    { role: "groundFiller", x: halfWidth - 54, y: groundHeight - 4, scale: 0.6 },
  ];
}

/** Returns the multiples of `spacing` that fit in `length`. The count is capped to limit the number of SVG nodes. */
function getFillerOffsets(length: number, spacing: number): number[] {
  const fillerCount = Math.min(Math.floor(length / spacing), MAX_FILLER_COUNT);

  return Array.from({ length: fillerCount }, (_, index) => (index + 1) * spacing);
}

function getSkyPlacements({ halfWidth, skyHeight }: SceneLayout, characterX: number): MotifPlacement[] {
  const altitude = Math.min(skyHeight - CHARACTER_RADIUS, SKY_CHARACTER_ALTITUDE.max);
  if (altitude < SKY_CHARACTER_ALTITUDE.min) return [];

  const upperFillers = getFillerOffsets(skyHeight - altitude - CHARACTER_RADIUS, SKY_FILLER_SPACING).map(
    (offset, index): MotifPlacement => ({
      role: "skyFiller",
      x: halfWidth * (0.9 - index * 0.14),
      y: -altitude - offset,
      scale: 0.9 - index * 0.2,
      rightOffsetY: 56,
    }),
  );
  const hasOuterSpace = halfWidth - characterX > 2 * CHARACTER_RADIUS;
  const outerFiller: MotifPlacement = { role: "skyFiller", x: halfWidth * 0.94, y: -altitude - 12, scale: 0.7 };

  return [
    ...upperFillers,
    ...(hasOuterSpace ? [outerFiller] : []),
    { role: "skyCharacter", x: characterX, y: -altitude, scale: 1 },
  ];
}

function getGroundPlacements({ halfWidth, groundHeight }: SceneLayout, characterX: number): MotifPlacement[] {
  const landmarkX = halfWidth * 0.83;
  const horizonFillers = getFillerOffsets(halfWidth - characterX, GROUND_FILLER_SPACING).map(
    (offset, index): MotifPlacement => ({
      role: "groundFiller",
      x: index === 0 ? landmarkX + offset : characterX - offset / 2,
      y: 0,
      scale: 0.9,
    }),
  );
  const foregroundFillers = FOREGROUND_FILLERS.filter(
    ({ yRatio }) => groundHeight * yRatio > GROUND_FILLER_SPACING,
  ).map(({ xRatio, yRatio, scale }): MotifPlacement => ({
    role: "groundFiller",
    x: halfWidth * xRatio,
    y: groundHeight * yRatio,
    scale,
    rightOffsetY: groundHeight * 0.07,
  }));

  return [
    ...horizonFillers,
    { role: "landmark", x: landmarkX, y: -2, scale: 1 },
    { role: "groundCharacter", x: characterX, y: 2, scale: 1 },
    ...foregroundFillers,
  ];
}

/** Returns the placements in drawing order, back to front. */
export function getMotifPlacements(layout: SceneLayout): MotifPlacement[] {
  if (layout.isThumbnail) return getThumbnailPlacements(layout);

  const characterX = layout.halfWidth * HOUSE_WIDTH_RATIO + 0.85 * CHARACTER_RADIUS;

  return [...getSkyPlacements(layout, characterX), ...getGroundPlacements(layout, characterX)];
}

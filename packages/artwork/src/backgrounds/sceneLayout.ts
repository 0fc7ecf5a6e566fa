/** Lengths are in scene units, whose origin is the center of the horizon. One unit is `scale` points. */
export type SceneLayout = {
  scale: number;
  halfWidth: number;
  /** The height above the horizon that motifs may occupy. It excludes the header of a full screen. */
  skyHeight: number;
  groundHeight: number;
  isThumbnail: boolean;
};

export type SceneSize = { width: number; height: number; horizonY: number };

const HEADER_HEIGHT = 110;
const MAX_THUMBNAIL_SIZE = 480;
const MIN_SCALE = 0.4;
const MAX_SCALE = 2;

/** The area in scene units that the motifs need. */
const THUMBNAIL_CONTENT_SIZE = { width: 260, height: 195 };
const SCREEN_CONTENT_SIZE = { width: 390, height: 205 };

export function computeSceneLayout({ width, height, horizonY }: SceneSize): SceneLayout {
  const isThumbnail = Math.max(width, height) <= MAX_THUMBNAIL_SIZE;
  const skyHeight = isThumbnail ? horizonY : Math.max(horizonY - HEADER_HEIGHT, 0);
  const fittedScale = isThumbnail
    ? Math.min(width / THUMBNAIL_CONTENT_SIZE.width, height / THUMBNAIL_CONTENT_SIZE.height)
    : Math.min(width / SCREEN_CONTENT_SIZE.width, skyHeight / SCREEN_CONTENT_SIZE.height);
  const scale = Math.min(Math.max(fittedScale, MIN_SCALE), MAX_SCALE);

  return {
    scale,
    halfWidth: width / 2 / scale,
    skyHeight: skyHeight / scale,
    groundHeight: (height - horizonY) / scale,
    isThumbnail,
  };
}

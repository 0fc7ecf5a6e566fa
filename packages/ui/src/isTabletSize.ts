const MIN_TABLET_SIDE = 600;

export function isTabletSize({ width, height }: { width: number; height: number }): boolean {
  return Math.min(width, height) >= MIN_TABLET_SIDE;
}

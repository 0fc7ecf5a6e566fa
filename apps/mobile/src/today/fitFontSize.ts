/** A generous average for Fredoka, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.57;

/** The largest size up to `maxFontSize` at which `text` is expected to fit on one line of `width` points. */
export function fitFontSize(text: string, width: number, maxFontSize: number): number {
  return Math.min(maxFontSize, Math.floor(width / (Array.from(text).length * CHARACTER_WIDTH_RATIO)));
}

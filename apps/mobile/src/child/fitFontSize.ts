/** A generous average for Fredoka, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.54;

/** The largest size up to `max` at which `text` is expected to fit on one line of `width` points. At `min` it may wrap. */
export function fitFontSize(text: string, width: number, { min, max }: { min: number; max: number }): number {
  const fittingSize = Math.floor(width / (Array.from(text).length * CHARACTER_WIDTH_RATIO));
  return Math.min(Math.max(fittingSize, min), max);
}

/** The remainder from 0 to `divisor - 1`, also for a negative `dividend`. */
export function floorMod(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}

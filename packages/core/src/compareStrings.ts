/** Orders by code unit, which is chronological for ISO dates and times. `localeCompare` is slow on Hermes. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** The version is inside the value, so an older app finds newer data and does not mistake it for a fresh install. */
export const STORAGE_KEY = "two-skies/data";

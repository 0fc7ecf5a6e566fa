import type { Home } from "../schemas/primitives";

export function getOtherHome(home: Home): Home {
  return home === "A" ? "B" : "A";
}

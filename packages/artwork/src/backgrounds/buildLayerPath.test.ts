import { describe, expect, it } from "vitest";

import { buildLayerPath } from "./buildLayerPath";

const bounds = { halfWidth: 150, edgeY: -100 };
const stroke = { color: "#FFFFFF", strokeWidth: 1 };

describe("buildLayerPath", () => {
  it("tiles a silhouette past both edges and closes it on the horizon", () => {
    const path = buildLayerPath({ kind: "silhouette", path: "h100", color: "#FFFFFF", y: -20, tileWidth: 100 }, bounds);

    expect(path).toBe("M-200 0V-20h100h100h100h100V0Z");
  });

  it("repeats a row's shape once per tile", () => {
    const path = buildLayerPath({ kind: "row", path: "h5", y: -20, tileWidth: 100, ...stroke }, bounds);

    expect(path).toBe("M-200 -20h5M-100 -20h5M0 -20h5M100 -20h5");
  });

  it("scatters one shape per square of the spacing", () => {
    const path = buildLayerPath({ kind: "scatter", path: "h5", spacing: 50, ...stroke }, bounds);

    expect(path.match(/h5/g)).toHaveLength(12);
  });
});

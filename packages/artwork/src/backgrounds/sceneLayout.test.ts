import { describe, expect, it } from "vitest";

import { computeSceneLayout } from "./sceneLayout";

describe("computeSceneLayout", () => {
  it("excludes the 110 pt header from the sky of a phone screen", () => {
    expect(computeSceneLayout({ width: 390, height: 844, horizonY: 354 })).toMatchObject({ scale: 1, skyHeight: 244 });
  });

  it("uses the whole sky of a thumbnail", () => {
    expect(computeSceneLayout({ width: 130, height: 130, horizonY: 100 })).toMatchObject({
      scale: 0.5,
      skyHeight: 200,
    });
  });

  it("does not treat a phone in landscape as a thumbnail", () => {
    expect(computeSceneLayout({ width: 568, height: 320, horizonY: 220 }).isThumbnail).toBe(false);
  });

  it("limits the scale to 2 on a tablet", () => {
    expect(computeSceneLayout({ width: 1180, height: 820, horizonY: 697 }).scale).toBe(2);
  });

  it("returns finite lengths for a view that is not measured yet", () => {
    expect(computeSceneLayout({ width: 0, height: 0, horizonY: 0 })).toMatchObject({
      halfWidth: 0,
      skyHeight: 0,
      groundHeight: 0,
    });
  });
});

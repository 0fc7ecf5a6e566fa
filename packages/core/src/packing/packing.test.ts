import { describe, expect, it } from "vitest";
import { PACKING_ICON_IDS } from "../schemas/packing";
import { getCheckedItemIds, togglePackingItem } from "./checkedItems";
import { findPackingDay } from "./findPackingDay";
import { suggestPackingIcon } from "./suggestPackingIcon";

describe("findPackingDay", () => {
  it.each([
    { todayTime: "17:00", tomorrowTime: null, time: "16:59", expected: "2027-01-18" },
    { todayTime: "17:00", tomorrowTime: null, time: "17:00", expected: undefined },
    { todayTime: null, tomorrowTime: "08:00", time: "23:59", expected: "2027-01-19" },
    { todayTime: "17:00", tomorrowTime: "17:00", time: "16:59", expected: "2027-01-18" },
    { todayTime: "17:00", tomorrowTime: "17:00", time: "17:00", expected: "2027-01-19" },
    { todayTime: null, tomorrowTime: null, time: "12:00", expected: undefined },
  ])(
    "returns $expected at $time for switches at $todayTime today and $tomorrowTime tomorrow",
    ({ todayTime, tomorrowTime, time, expected }) => {
      const today = { date: "2027-01-18", home: "A", exception: null, switchTime: todayTime } as const;
      const tomorrow = { date: "2027-01-19", home: "B", exception: null, switchTime: tomorrowTime } as const;

      expect(findPackingDay(today, tomorrow, time)?.date).toBe(expected);
    },
  );
});

describe("checked items", () => {
  const list = { items: [], switchDate: "2027-01-18", checkedItemIds: ["item-1"] };

  it("has none for another switch", () => {
    expect(getCheckedItemIds(list, "2027-01-19")).toEqual([]);
  });

  it("checks an unchecked item", () => {
    expect(togglePackingItem(list, "item-2", "2027-01-18").checkedItemIds).toEqual(["item-1", "item-2"]);
  });

  it("unchecks a checked item", () => {
    expect(togglePackingItem(list, "item-1", "2027-01-18").checkedItemIds).toEqual([]);
  });

  it("discards the checks of an earlier switch", () => {
    expect(togglePackingItem(list, "item-2", "2027-01-19")).toEqual({
      items: [],
      switchDate: "2027-01-19",
      checkedItemIds: ["item-2"],
    });
  });
});

describe("suggestPackingIcon", () => {
  it("skips the icons in use", () => {
    expect(suggestPackingIcon([{ id: "item-1", icon: "teddy" }])).toBe("schoolBag");
  });

  it("returns the first icon when all are in use", () => {
    expect(suggestPackingIcon(PACKING_ICON_IDS.map((icon) => ({ id: icon, icon })))).toBe("teddy");
  });
});

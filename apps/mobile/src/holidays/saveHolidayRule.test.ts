import { advanceTime, startStore } from "@test/startStore";
import { getHomeForDate, HOLIDAY_TEMPLATES, setHolidayNights, toHolidayDraft } from "@two-skies/core";
import { createHolidayRule, createOverride, createPattern } from "@two-skies/core/test";
import { describe, expect, it } from "vitest";
import { saveOverride } from "@/overrides/saveOverride";
import { selectSchedule } from "@/schedule/scheduleSelectors";
import { saveHolidayRule } from "./saveHolidayRule";

const createDraft = (fields) => toHolidayDraft(createHolidayRule(fields), "2027-01-01");
const getHome = (store, date) => getHomeForDate(selectSchedule(store.getState()), date);

describe("December 28 for 6 nights, even years at home B", () => {
  const draft = createDraft({ anchor: { kind: "fixed_date", month: 12, day: 28 }, nightCount: 6, oddYearHome: "A" });

  it("gives 2027-01-02 to home B when saved during the occurrence of 2026", async () => {
    const { store } = await startStore({ localTime: "2027-01-01T12:00" });

    store.dispatch(saveHolidayRule(draft));

    expect(getHome(store, "2027-01-02")).toBe("B");
  });

  it("leaves 2027-01-02 to the pattern when saved after that occurrence", async () => {
    const { store } = await startStore();

    store.dispatch(saveHolidayRule(draft));

    expect(getHome(store, "2027-01-02")).toBe("A");
  });
});

it("keeps the last night of February 20 to March 5 in a leap year after a relaunch", async () => {
  const app = await startStore({ calendar: { patterns: [createPattern({ kind: "custom", cycle: ["A"] })] } });
  const nights = { startDate: "2027-02-20", endDate: "2027-03-05" };
  app.store.dispatch(saveHolidayRule(setHolidayNights({ ...createDraft(), entryMode: "dateRange" }, nights)));
  await advanceTime();

  const { store } = await app.relaunchStore();

  expect(getHome(store, "2028-03-05")).toBe("B");
});

describe("Father's Day at home B inside a June block at home A", () => {
  async function startWithRules() {
    const app = await startStore();
    const june = { anchor: { kind: "fixed_date", month: 6, day: 1 }, nightCount: 30, oddYearHome: "A" };
    app.store.dispatch(saveHolidayRule(createDraft({ id: "fathers-day", ...HOLIDAY_TEMPLATES.fathersDay })));
    app.store.dispatch(saveHolidayRule(createDraft({ id: "june", ...june })));
    await advanceTime();
    return app.relaunchStore();
  }

  it("gives 2027-06-20 to home B", async () => {
    const { store } = await startWithRules();

    expect(getHome(store, "2027-06-20")).toBe("B");
  });

  it("gives 2027-06-20 to home A after an override", async () => {
    const { store } = await startWithRules();

    store.dispatch(saveOverride(createOverride({ startDate: "2027-06-20", endDate: "2027-06-20", home: "A" })));

    expect(getHome(store, "2027-06-20")).toBe("A");
  });
});

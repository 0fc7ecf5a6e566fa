import { expect, test } from "@playwright/test";
import { createProfile, LONG_NAMES, type Scenario } from "@test/scenario";
import { createLongStay, createPackingList } from "@test/todayScenarios";
import { addDays, EMPTY_CALENDAR_DATA, STICKER_PACKS } from "@two-skies/core";
import { createEvent, createOverride, createPattern } from "@two-skies/core/test";
import { captureScreen } from "../support/captureScreen";
import { openApp } from "../support/openApp";

const LONG_LABEL = "Winter holidays with Grandma and Grandpa";
const PACKING_LIST = createPackingList(5, { switchDate: "2027-01-18", checkedItemIds: ["item-1", "item-2"] });
const EIGHT_EVENTS = [
  { title: "Grandpa's birthday", icon: "birthday" },
  { title: "School trip to the natural history museum with class 2B", icon: "school", time: "08:15" },
  { title: "Doctor", icon: "doctor", time: "13:00" },
  { title: "Library books back", time: "14:00" },
  { title: "Soccer", icon: "sport", time: "15:30" },
  { title: "Pick up Aunt Lea", icon: "trip", time: "17:00" },
  { title: "Pasta night", icon: "dinner", time: "18:30" },
  { title: "Call Dad", icon: "call", time: "19:15" },
].map((fields, index) => createEvent({ id: `event-${index}`, ...fields }));

const COMPLETE_FIRST_PACK = {
  ...EMPTY_CALENDAR_DATA.stickers,
  checkIns: STICKER_PACKS[0].stickerIds.map((stickerId, index) => ({ date: addDays("2027-01-01", index), stickerId })),
  earnedStickers: STICKER_PACKS[0].stickerIds.map((stickerId) => ({ stickerId, earnedAt: "2027-01-01T12:00:00.000Z" })),
};

const STATES: Record<string, Scenario & { countdown: string }> = {
  switching: {
    localTime: "2027-01-18T09:00",
    calendar: { profile: createProfile({ backgroundId: "stars" }), packing: PACKING_LIST },
    countdown: "Then 2 sleeps until Mom's house",
  },
  "1-sleep": {
    localTime: "2027-01-17T09:00",
    calendar: {
      profile: createProfile({ backgroundId: "ocean", muted: true }),
      moodEntries: [{ date: "2027-01-17", mood: "great", loggedAt: "2027-01-17T13:00:00.000Z" }],
      packing: PACKING_LIST,
    },
    countdown: "1 sleep until Dad's house",
  },
  "23-sleeps": {
    calendar: { profile: createProfile({ backgroundId: "space" }), ...createLongStay(23) },
    countdown: "23 sleeps until Mom's house",
  },
  "45-sleeps-long-names": {
    calendar: { profile: createProfile({ ...LONG_NAMES, backgroundId: "snow" }), ...createLongStay(45, LONG_LABEL) },
    countdown: "45 sleeps until Mommy and Grandma Jo",
  },
  "300-sleeps-german": {
    calendar: {
      profile: createProfile({ ...LONG_NAMES, backgroundId: "jungle" }),
      settings: { ...EMPTY_CALENDAR_DATA.settings, language: "de" },
      ...createLongStay(300, "Auslandsjahr"),
    },
    countdown: "300-mal schlafen, dann: Mommy and Grandma Jo",
  },
  "switching-french": {
    localTime: "2027-01-18T09:00",
    calendar: {
      profile: createProfile({ ...LONG_NAMES, backgroundId: "dinosaurs" }),
      settings: { ...EMPTY_CALENDAR_DATA.settings, language: "fr" },
      overrides: [createOverride({ startDate: "2027-01-18", endDate: "2027-01-19", label: LONG_LABEL })],
    },
    countdown: "2 dodos là-bas, puis : Mommy and Grandma Jo",
  },
  staying: {
    calendar: {
      profile: createProfile({ childName: undefined, backgroundId: "flowers" }),
      patterns: [createPattern({ kind: "custom", cycle: ["A"] })],
    },
    countdown: "Staying at Mom's house",
  },
  "8-events": {
    calendar: { profile: createProfile({ backgroundId: "cars" }), events: EIGHT_EVENTS, stickers: COMPLETE_FIRST_PACK },
    countdown: "3 sleeps until Dad's house",
  },
};

/** A 320 × 568 phone without its status bar. */
const SMALLEST_SAFE_AREA = { width: 320, height: 548 };

for (const [name, { countdown, ...scenario }] of Object.entries(STATES)) {
  test(`Today shows the countdown and the buttons without scrolling: ${name}`, async ({ page }) => {
    await openApp(page, scenario);
    await expect(page.getByText(countdown)).toBeInViewport({ ratio: 1 });
    await captureScreen(page, `today-${name}`);

    await page.setViewportSize(SMALLEST_SAFE_AREA);
    await expect(
      page
        .getByTestId(/^background-/)
        .locator("svg")
        .first(),
    ).toHaveCSS("height", "548px");
    await expect(page.getByText(countdown)).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole("button", { name: /^(Scenes|Welten|Décors)$/ })).toBeInViewport({ ratio: 1 });
  });
}

test("Today before and after counting the beds", async ({ page }) => {
  await openApp(page, { calendar: { events: [createEvent({ icon: "swim", time: "18:00" })] } });
  await captureScreen(page, "today");
  await page.getByRole("checkbox", { name: "Sleep 2" }).check();
  await captureScreen(page, "today-counting");
});

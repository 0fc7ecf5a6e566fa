import { expect, test, type Page } from "@playwright/test";
import { createProfile } from "@test/scenario";
import { EMPTY_CALENDAR_DATA, STICKER_IDS, STICKER_PACK_IDS, STICKER_PACKS } from "@two-skies/core";
import { createMoodEntries, createStickerCollection } from "@two-skies/core/test";
import { captureScreen } from "../support/captureScreen";
import { openApp } from "../support/openApp";

const TWO_DAY_STREAK = {
  moodEntries: createMoodEntries("2027-01-13", 2),
  stickers: createStickerCollection(["fox", "frog", "bear", "mushroom", "owl"]),
};

async function pickMood(page: Page, name: string) {
  await page.getByRole("radio", { name }).click();
  await expect(page.getByRole("radiogroup")).toBeHidden();
}

async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).click();
  await page.getByRole("heading", { name }).waitFor();
}

test("mood picker and a reward with a new pack", async ({ page }) => {
  await openApp(page, { path: "/mood", calendar: TWO_DAY_STREAK });
  await expect(page.getByRole("radio", { name: "Angry" })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, "mood-picker");

  const lastFaceBox = await page.getByRole("radio", { name: "Angry" }).boundingBox();
  await pickMood(page, "Angry");
  await page.getByText("New pack: Ocean pals!").waitFor();
  const todayButtonBox = await page.getByRole("button", { name: "Today" }).boundingBox();
  expect(todayButtonBox.y, "a double tap on a face must miss the Today button").toBeGreaterThan(
    lastFaceBox.y + lastFaceBox.height,
  );
  await captureScreen(page, "mood-reward-new-pack");
});

test("changing the mood on a dark background with every sticker earned", async ({ page }) => {
  const calendar = {
    profile: createProfile({ backgroundId: "stars", muted: true }),
    moodEntries: createMoodEntries("2027-01-14", 2),
    stickers: createStickerCollection(STICKER_PACKS[0].stickerIds),
  };
  await openApp(page, { path: "/mood", calendar });
  await captureScreen(page, "mood-picked");
  await page.getByRole("button", { name: "Read aloud" }).click();
  await page.getByText("Sound is off").waitFor();
  await captureScreen(page, "mood-muted");

  await page.clock.fastForward(2500);
  await page.getByText("Sound is off").waitFor({ state: "hidden" });
  await pickMood(page, "Sad");
  await captureScreen(page, "mood-reward-duplicate");

  await page.getByRole("button", { name: "Today" }).click();
  await page.getByRole("button", { name: "You have them all!" }).waitFor();
  await captureScreen(page, "check-in-duplicate");
});

test("sticker book", async ({ page }) => {
  await openApp(page, { path: "/stickers", calendar: TWO_DAY_STREAK });
  await captureScreen(page, "stickers-pack");

  await page.getByRole("button", { name: "Fox" }).click();
  await page.getByRole("button", { name: "Close" }).waitFor();
  await captureScreen(page, "stickers-earned");
  await page.getByRole("button", { name: "Close" }).click();

  await page.getByRole("button", { name: "Sticker still to find" }).first().click();
  await page.getByRole("button", { name: "Close" }).waitFor();
  await captureScreen(page, "stickers-unearned");
  await page.getByRole("button", { name: "Close" }).click();

  await openTab(page, "Ocean pals");
  await captureScreen(page, "stickers-locked");
});

test("complete sticker book on a dark background", async ({ page }) => {
  const calendar = {
    profile: createProfile({ backgroundId: "space" }),
    stickers: createStickerCollection([...STICKER_IDS, "dragon", "dragon", "robot"], STICKER_PACK_IDS),
  };
  await openApp(page, { path: "/stickers", calendar });
  await openTab(page, "Magic land");
  await captureScreen(page, "stickers-complete");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Feelings" }).click();
  await pickMood(page, "Great");
  await captureScreen(page, "mood-reward-complete");
});

test("long streak in German", async ({ page }) => {
  const calendar = {
    profile: createProfile({ backgroundId: "ocean" }),
    settings: { ...EMPTY_CALENDAR_DATA.settings, language: "de" as const },
    moodEntries: createMoodEntries("2026-12-28", 18),
    stickers: createStickerCollection(STICKER_IDS.slice(0, 18), STICKER_PACK_IDS.slice(0, 4)),
  };
  await openApp(page, { path: "/stickers", calendar });
  await openTab(page, "Meeresfreunde");
  await captureScreen(page, "stickers-german");
  await openTab(page, "Zauberland");
  await captureScreen(page, "stickers-locked-german");

  await page.getByRole("button", { name: "Zurück" }).click();
  await page.getByRole("button", { name: "Gefühle" }).click();
  await pickMood(page, "Traurig");
  await captureScreen(page, "mood-reward-german");
});

test("backgrounds", async ({ page }) => {
  await openApp(page, { path: "/backgrounds" });
  await captureScreen(page, "backgrounds-light");

  await page.getByRole("radio", { name: "Space" }).click();
  await page.getByRole("radio", { name: "Space", checked: true }).waitFor();
  await captureScreen(page, "backgrounds-dark");
});

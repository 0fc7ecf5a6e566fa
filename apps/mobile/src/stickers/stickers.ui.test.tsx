import { advanceTime, pressControl, relaunchApp, renderApp, resumeApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";
import { STICKER_IDS, STICKER_PACK_IDS, STICKER_PACKS } from "@two-skies/core";
import { createMoodEntries, createStickerCollection } from "@two-skies/core/test";
import { AccessibilityInfo } from "react-native";

const FOREST_IDS = STICKER_PACKS[0].stickerIds;

describe("the check-in celebration", () => {
  it("announces the new sticker", async () => {
    await renderApp();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("New sticker! Fox.");
  });

  it("opens the Sticker Book at the sticker's pack", async () => {
    await renderApp({ calendar: { stickers: createStickerCollection(FOREST_IDS, ["forest", "ocean"]) } });

    await pressControl("New sticker! Fish.");

    expect(screen.getByRole("tab", { selected: true })).toHaveAccessibleName("Ocean pals");
  });

  it("does not repeat when the child returns to Today", async () => {
    const { soundPlayer } = await renderApp();

    await pressControl("New sticker! Fox.");
    await pressControl("Back");

    expect(screen.queryByText("New sticker!")).toBeNull();
    expect(soundPlayer.playedSounds).toEqual(["sticker", "tap", "tap"]);
  });

  it("does not repeat on the second launch of a day", async () => {
    await relaunchApp(await renderApp());

    expect(screen.queryByText("New sticker!")).toBeNull();
  });

  it("waits until Today is focused", async () => {
    const services = await renderApp();
    await pressControl("Scenes");

    await resumeApp(services, "2027-01-16T08:00");
    await pressControl("Back");

    expect(services.soundPlayer.playedSounds).toEqual(["sticker", "tap", "tap", "sticker"]);
    expect(screen.getByRole("button", { name: "New sticker! Leaf." })).toBeOnTheScreen();
  });

  it("names the next locked pack with a duplicate", async () => {
    await renderApp({ calendar: { stickers: createStickerCollection(FOREST_IDS) } });

    expect(screen.getByRole("button", { name: "You have them all! Fox. Next: Ocean." })).toBeOnTheScreen();
  });

  it("names no pack when all 60 stickers are earned", async () => {
    await renderApp({ calendar: { stickers: createStickerCollection(STICKER_IDS, STICKER_PACK_IDS) } });

    expect(screen.getByRole("button", { name: "You have them all! Fox." })).toBeOnTheScreen();
  });
});

describe("the Sticker Book", () => {
  it("shows unearned stickers without their names", async () => {
    await renderApp({ path: "/stickers" });

    expect(screen.getAllByRole("button", { name: "Sticker still to find" })).toHaveLength(11);
  });

  it("shows the count of a duplicate", async () => {
    await renderApp({ path: "/stickers", calendar: { stickers: createStickerCollection(FOREST_IDS) } });

    expect(screen.getByRole("button", { name: "Fox, you have 2" })).toHaveTextContent("×2");
  });

  it("shows the progress of a locked pack", async () => {
    await renderApp({ path: "/stickers", calendar: { moodEntries: createMoodEntries("2027-01-13", 2) } });

    await pressControl("Yummy treats, opens after 7 days in a row", "tab");

    expect(screen.getByRole("img", { name: "2 of 7 days" })).toBeOnTheScreen();
    expect(screen.getByText("5 more days open the Treats pack")).toBeOnTheScreen();
  });

  it("keeps a pack unlocked after a missed week and mentions no lost streak", async () => {
    const services = await renderApp({
      path: "/stickers",
      calendar: { moodEntries: createMoodEntries("2027-01-13", 3) },
    });

    await resumeApp(services, "2027-01-23T08:00");
    await pressControl("Ocean pals", "tab");

    expect(screen.getByText("0 of 12")).toBeOnTheScreen();
    expect(screen.queryByText(/streak|lost|missed|again/i)).toBeNull();
  });

  it("reads a locked pack aloud", async () => {
    const { speech } = await renderApp({ path: "/stickers" });
    await pressControl(/^Magic land/, "tab");

    await pressControl("Read aloud");

    expect(speech.utterances[0].text).toBe(
      "Magic land. Pick a feeling 30 days in a row to open this pack. 30 more days open the Magic pack",
    );
  });
});

describe("a tapped sticker", () => {
  async function openFoxSticker() {
    const services = await renderApp({ path: "/stickers" });
    await pressControl("Fox");
    return services;
  }

  it("appears with its name", async () => {
    await openFoxSticker();

    expect(screen.getByText("Fox")).toBeOnTheScreen();
  });

  it("is named aloud", async () => {
    const { speech } = await openFoxSticker();

    expect(speech.utterances.map(({ text }) => text)).toEqual(["Fox"]);
  });

  it("has no close button during the interval of a double tap", async () => {
    await openFoxSticker();

    await advanceTime(300);

    expect(screen.queryByRole("button", { name: "Close" })).toBeNull();
  });

  it("closes with the close button", async () => {
    await openFoxSticker();
    await advanceTime(400);

    await pressControl("Close");

    expect(screen.queryByText("Fox")).toBeNull();
  });

  it("closes with Android's back button and leaves the book open", async () => {
    await openFoxSticker();

    fireEvent(screen.getByText("Fox"), "requestClose");

    expect(screen.queryByText("Fox")).toBeNull();
    expect(screen.getByText("My stickers")).toBeOnTheScreen();
  });

  it("is not named while unearned", async () => {
    const { speech } = await renderApp({ path: "/stickers" });

    fireEvent.press(screen.getAllByRole("button", { name: "Sticker still to find" })[0]);

    expect(speech.utterances.map(({ text }) => text)).toEqual(["What could this be?"]);
  });
});

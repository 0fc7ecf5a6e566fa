import { readStoredData } from "@test/readStoredData";
import { advanceTime, pressControl, renderApp, resumeApp } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { STICKER_PACKS } from "@two-skies/core";
import { createMoodEntries, createStickerCollection } from "@two-skies/core/test";
import { AccessibilityInfo } from "react-native";

const TWO_DAY_STREAK = { moodEntries: createMoodEntries("2027-01-13", 2) };
const COMPLETE_FIRST_PACK = { stickers: createStickerCollection(STICKER_PACKS[0].stickerIds) };

const pickMood = (name) => pressControl(name, "radio");

it.each([
  ["Great", "Hooray! What a wonderful feeling!"],
  ["Happy", "How lovely! Your smile brightens the day."],
  ["Okay", "Okay is just fine. It’s nice to see you."],
  ["Sad", "It’s okay to feel sad. You can ask for a hug."],
  ["Angry", "It’s okay to feel angry. Let’s take a big, slow breath."],
])("replies to %s", async (name, expectedReply) => {
  await renderApp({ path: "/mood" });

  await pickMood(name);

  expect(screen.getByText(expectedReply)).toBeOnTheScreen();
});

it("speaks nothing but the reply to the tapped face", async () => {
  const { speech } = await renderApp({ path: "/mood" });

  await pickMood("Sad");

  expect(speech.utterances.map(({ text }) => text)).toEqual(["It’s okay to feel sad. You can ask for a hug."]);
  expect(speech.isSpeaking).toBe(true);
});

it("announces the reply, the day's sticker and the progress", async () => {
  await renderApp({ path: "/mood" });

  await pickMood("Great");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Hooray! What a wonderful feeling! New sticker! Fox. 2 more days open the Ocean pack",
  );
});

it("shows the reward without waiting for the storage write", async () => {
  const { storage } = await renderApp({ path: "/mood" });
  storage.setItem = () => new Promise(() => {});

  await pickMood("Happy");

  expect(screen.getByText("Fox")).toBeOnTheScreen();
});

it("returns to Today from the reward", async () => {
  await renderApp({ path: "/mood" });
  await pickMood("Happy");

  await pressControl("Today");

  expect(screen.getByText("Tonight you sleep at")).toBeOnTheScreen();
});

it("marks the face that was picked last today", async () => {
  await renderApp({ path: "/mood", calendar: { moodEntries: createMoodEntries("2027-01-15", 1) } });
  await pickMood("Sad");
  await pressControl("Today");

  await pressControl(/^Feelings/);

  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Sad");
});

describe("a double tap on a face", () => {
  async function doubleTapFace(calendar = {}) {
    const services = await renderApp({ path: "/mood", calendar });
    const face = screen.getByRole("radio", { name: "Happy" });
    act(() => {
      fireEvent.press(face);
      fireEvent.press(face);
    });
    await advanceTime();
    return readStoredData(services).calendar;
  }

  it("stores one mood entry", async () => {
    expect((await doubleTapFace()).moodEntries).toMatchObject([{ date: "2027-01-15", mood: "happy" }]);
  });

  it("awards one sticker", async () => {
    expect((await doubleTapFace()).stickers.checkIns).toEqual([{ date: "2027-01-15", stickerId: "fox" }]);
  });

  it("still shows the new pack", async () => {
    await doubleTapFace(TWO_DAY_STREAK);

    expect(screen.getByText("New pack: Ocean pals!")).toBeOnTheScreen();
  });
});

describe("around midnight", () => {
  async function pickMoodAfterMidnight() {
    const services = await renderApp({ path: "/mood", localTime: "2027-01-15T23:59" });
    services.clock.setLocalTime("2027-01-16T00:01");
    await pickMood("Okay");
    return readStoredData(services).calendar;
  }

  it("gives a mood tapped at 00:01 to the new day", async () => {
    expect((await pickMoodAfterMidnight()).moodEntries).toMatchObject([{ date: "2027-01-16", mood: "okay" }]);
  });

  it("shows the sticker of the new day's own check-in", async () => {
    const { stickers } = await pickMoodAfterMidnight();

    expect(stickers.checkIns.at(-1)).toEqual({ date: "2027-01-16", stickerId: "leaf" });
    expect(screen.getByText("Leaf")).toBeOnTheScreen();
  });

  it("asks again when the reward was left open overnight", async () => {
    const services = await renderApp({ path: "/mood" });
    await pickMood("Okay");

    await resumeApp(services, "2027-01-16T07:00");

    expect(screen.getAllByRole("radio", { checked: false })).toHaveLength(5);
  });
});

describe("the third day of a streak", () => {
  it("plays the mood sound and then the pack sound", async () => {
    const { soundPlayer } = await renderApp({ path: "/mood", calendar: TWO_DAY_STREAK });

    await pickMood("Angry");
    await advanceTime(1000);

    expect(soundPlayer.playedSounds).toEqual(["mood", "packUnlocked"]);
  });

  it("does not present the pack again when the mood is changed", async () => {
    await renderApp({ path: "/mood", calendar: TWO_DAY_STREAK });
    await pickMood("Angry");
    await pressControl("Today");
    await pressControl(/^Feelings/);

    await pickMood("Happy");

    expect(screen.queryByText(/New pack/)).toBeNull();
    expect(screen.getByText("4 more days open the Treats pack")).toBeOnTheScreen();
  });
});

describe("every sticker of the unlocked packs is earned", () => {
  it("shows a duplicate with the name of the next pack", async () => {
    await renderApp({ path: "/mood", calendar: COMPLETE_FIRST_PACK });

    await pickMood("Happy");

    expect(screen.getByText("You have them all!")).toBeOnTheScreen();
    expect(screen.getByText("Next: Ocean")).toBeOnTheScreen();
  });

  it("does not claim a complete collection when the mood unlocks a pack", async () => {
    await renderApp({ path: "/mood", calendar: { ...COMPLETE_FIRST_PACK, ...TWO_DAY_STREAK } });

    await pickMood("Happy");

    expect(screen.getByText("One more!")).toBeOnTheScreen();
  });
});

it("gives a voice that may be online no mood", async () => {
  const { speech } = await renderApp({ path: "/mood" });

  await pickMood("Sad");
  await pressControl("Read aloud");

  expect(speech.utterances.map(({ anonymousText }) => anonymousText)).toEqual([
    "Every feeling is okay.",
    "Every feeling is okay. New sticker! Fox. 2 more days open the Ocean pack",
  ]);
});

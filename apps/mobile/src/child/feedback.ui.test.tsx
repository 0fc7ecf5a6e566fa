import { advanceTime, pressControl, renderApp } from "@test/renderApp";
import { createProfile } from "@test/scenario";
import { screen } from "@testing-library/react-native";

const MUTED_MOOD_PICKER = { path: "/mood", calendar: { profile: createProfile({ muted: true }) } };

it("answers a tap with one sound and one haptic", async () => {
  const { soundPlayer, haptics } = await renderApp({ path: "/stickers" });

  await pressControl("Fox");

  expect(soundPlayer.playedSounds).toEqual(["tap"]);
  expect(haptics.impactCount).toBe(1);
});

describe("text to speech", () => {
  it.each([
    ["/mood", "How do you feel today? Great, happy, okay, sad or angry? Tap a face. Every feeling is okay."],
    ["/stickers", "Forest friends. You have 1 of 12 stickers. 3 more days open the Ocean pack"],
    ["/backgrounds", "Tap a picture to change your scene. Right now it is: Clouds."],
  ])("speaks %s once, on the tap", async (path, expectedText) => {
    const { speech } = await renderApp({ path });

    await pressControl("Read aloud");

    expect(speech.utterances).toEqual([{ text: expectedText, anonymousText: expectedText, languageTag: "en-US" }]);
  });

  it.each([
    ["closed", "/mood", "Back"],
    ["covered by another", "/", /^Feelings/],
  ])("stops when the screen is %s", async (_description, path, buttonName) => {
    const { speech } = await renderApp({ path });
    await pressControl("Read aloud");
    expect(speech.isSpeaking).toBe(true);

    await pressControl(buttonName);

    expect(speech.isSpeaking).toBe(false);
  });
});

describe("when muted", () => {
  it("does not speak the reply to a mood", async () => {
    const { speech } = await renderApp(MUTED_MOOD_PICKER);

    await pressControl("Happy", "radio");

    expect(speech.utterances).toEqual([]);
  });

  it("keeps the haptic", async () => {
    const { haptics } = await renderApp(MUTED_MOOD_PICKER);

    await pressControl("Happy", "radio");

    expect(haptics.impactCount).toBe(1);
  });

  it("shows that sound is off instead of speaking", async () => {
    const { speech } = await renderApp(MUTED_MOOD_PICKER);

    await pressControl("Read aloud");

    expect(screen.getByText("Sound is off")).toBeOnTheScreen();
    expect(speech.utterances).toEqual([]);
  });

  it("hides the hint after 2.5 seconds", async () => {
    await renderApp(MUTED_MOOD_PICKER);
    await pressControl("Read aloud");

    await advanceTime(2500);

    expect(screen.queryByText("Sound is off")).toBeNull();
  });
});

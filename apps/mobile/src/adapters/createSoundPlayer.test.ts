import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { basename } from "node:path";
import { setImmediate as flushPromises } from "node:timers/promises";
import { beforeEach, expect, it, vi } from "vitest";
import { createSoundPlayer } from "./createSoundPlayer";

vi.mock("expo-audio", () => ({ createAudioPlayer: vi.fn(), setAudioModeAsync: vi.fn() }));

const playersByFileName = {};

beforeEach(() => {
  vi.resetAllMocks();
  vi.mocked(createAudioPlayer).mockImplementation((source) => {
    playersByFileName[basename(source)] = { pause: vi.fn(), seekTo: vi.fn(async () => {}), play: vi.fn() };
    return playersByFileName[basename(source)];
  });
});

it("respects the silent switch and mixes with other audio", () => {
  createSoundPlayer();

  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: false, interruptionMode: "mixWithOthers" });
});

it("keeps the audio session active after each effect", () => {
  createSoundPlayer();

  const playerOptions = vi.mocked(createAudioPlayer).mock.calls.map(([, options]) => options);
  expect(playerOptions).toEqual(Array(6).fill({ keepAudioSessionActive: true }));
});

it.each([
  ["tap", "tap.wav"],
  ["count", "count.wav"],
  ["mood", "mood.wav"],
  ["sticker", "sticker.wav"],
  ["packUnlocked", "pack_unlocked.wav"],
  ["tryAgain", "try_again.wav"],
] as const)("plays %s from %s", async (name, fileName) => {
  createSoundPlayer().playSound(name);
  await flushPromises();

  expect(playersByFileName[fileName].play).toHaveBeenCalledOnce();
});

it("seeks to the start for each replay", async () => {
  const soundPlayer = createSoundPlayer();

  soundPlayer.playSound("tap");
  await flushPromises();
  soundPlayer.playSound("tap");

  expect(playersByFileName["tap.wav"].seekTo.mock.calls).toEqual([[0], [0]]);
});

it("pauses before it seeks", () => {
  createSoundPlayer().playSound("tap");

  const { pause, seekTo } = playersByFileName["tap.wav"];
  expect(pause).toHaveBeenCalledBefore(seekTo);
});

it("does not play before the seek has finished", async () => {
  const soundPlayer = createSoundPlayer();
  playersByFileName["tap.wav"].seekTo.mockReturnValue(new Promise(() => {}));

  soundPlayer.playSound("tap");
  await flushPromises();

  expect(playersByFileName["tap.wav"].play).not.toHaveBeenCalled();
});

it("does not play an effect that was stopped during its seek", async () => {
  const soundPlayer = createSoundPlayer();

  soundPlayer.playSound("tap");
  soundPlayer.stopAll();
  await flushPromises();

  expect(playersByFileName["tap.wav"].play).not.toHaveBeenCalled();
});

it("pauses all six players on stopAll", () => {
  createSoundPlayer().stopAll();

  expect(Object.values(playersByFileName).map(({ pause }) => pause.mock.calls.length)).toEqual([1, 1, 1, 1, 1, 1]);
});

it("plays again after the audio session failed to activate", async () => {
  const soundPlayer = createSoundPlayer();
  const { play } = playersByFileName["tap.wav"];
  play.mockImplementationOnce(() => {
    throw new Error("Session activation failed");
  });

  soundPlayer.playSound("tap");
  await flushPromises();
  soundPlayer.playSound("tap");
  await flushPromises();

  expect(play.mock.results.map(({ type }) => type)).toEqual(["throw", "return"]);
});

import { getAvailableVoicesAsync, speak, stop } from "expo-speech";
import { setImmediate as flushPromises } from "node:timers/promises";
import { Platform } from "react-native";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { createSpeechSynthesizer } from "./createSpeechSynthesizer";

vi.mock("expo-speech", () => ({ getAvailableVoicesAsync: vi.fn(), speak: vi.fn(), stop: vi.fn() }));
vi.mock("react-native", () => ({ Platform: {} }));

const UTTERANCE = { text: "Dad's house", anonymousText: "the moon house", languageTag: "en-US" };
const LOCAL_US_VOICE = { identifier: "en-us-x-iob-local", language: "en-US" };
const LOCAL_UK_VOICE = { identifier: "en-gb-x-gba-local", language: "en-GB" };
const LOCAL_GERMAN_VOICE = { identifier: "de-de-x-dea-local", language: "de-DE" };
const NETWORK_US_VOICE = { identifier: "en-us-x-iob-network", language: "en-US" };

async function speakWithVoices(voices, utterance = UTTERANCE) {
  vi.mocked(getAvailableVoicesAsync).mockResolvedValue(voices);
  const synthesizer = createSpeechSynthesizer();
  synthesizer.speakText(utterance);
  await flushPromises();
  return synthesizer;
}

beforeEach(() => {
  vi.resetAllMocks();
  vi.mocked(getAvailableVoicesAsync).mockResolvedValue([LOCAL_US_VOICE]);
});

describe("on Android", () => {
  beforeEach(() => {
    Platform.OS = "android";
  });

  it("speaks a parent's text with the local voice of the region", async () => {
    await speakWithVoices([NETWORK_US_VOICE, LOCAL_UK_VOICE, LOCAL_US_VOICE]);

    expect(speak).toHaveBeenCalledExactlyOnceWith("Dad's house", {
      language: "en",
      voice: "en-us-x-iob-local",
      rate: 0.95,
    });
  });

  it("prefers a local voice of another region to a network voice", async () => {
    await speakWithVoices([NETWORK_US_VOICE, LOCAL_UK_VOICE]);

    expect(speak).toHaveBeenCalledExactlyOnceWith("Dad's house", {
      language: "en",
      voice: "en-gb-x-gba-local",
      rate: 0.95,
    });
  });

  it("speaks the anonymous text when the language has no local voice", async () => {
    await speakWithVoices([NETWORK_US_VOICE, LOCAL_GERMAN_VOICE]);

    expect(speak).toHaveBeenCalledExactlyOnceWith("the moon house", { language: "en", rate: 0.95 });
  });

  it("speaks the anonymous text when the voice list is rejected", async () => {
    vi.mocked(getAvailableVoicesAsync).mockRejectedValue(new Error("Unable to get voices"));

    createSpeechSynthesizer().speakText(UTTERANCE);
    await flushPromises();

    expect(speak).toHaveBeenCalledExactlyOnceWith("the moon house", { language: "en", rate: 0.95 });
  });
});

describe("on iOS", () => {
  const IOS_VOICES = [
    { identifier: "com.apple.voice.compact.en-GB.Daniel", language: "en-GB" },
    { identifier: "com.apple.voice.compact.en-US.Samantha", language: "en-US" },
    { identifier: "com.apple.voice.compact.de-DE.Anna", language: "de-DE" },
  ];

  beforeEach(() => {
    Platform.OS = "ios";
  });

  it("speaks a parent's text with the default voice of the language tag", async () => {
    await speakWithVoices(IOS_VOICES);

    expect(speak).toHaveBeenCalledExactlyOnceWith("Dad's house", { language: "en-US", rate: 0.95 });
  });

  it("uses another region when the language tag has no voice", async () => {
    await speakWithVoices(IOS_VOICES, { ...UTTERANCE, languageTag: "de-US" });

    expect(speak).toHaveBeenCalledExactlyOnceWith("Dad's house", { language: "de-DE", rate: 0.95 });
  });
});

describe.each(["ios", "android"] as const)("stopping on %s", (platform) => {
  beforeEach(() => {
    Platform.OS = platform;
  });

  it("clears the native queue before it speaks", async () => {
    await speakWithVoices([LOCAL_US_VOICE]);

    expect(stop).toHaveBeenCalledBefore(vi.mocked(speak));
  });

  it("stops the current utterance", async () => {
    const synthesizer = await speakWithVoices([LOCAL_US_VOICE]);
    vi.mocked(stop).mockClear();

    synthesizer.stopSpeaking();

    expect(stop).toHaveBeenCalledOnce();
  });

  it("drops an utterance that is stopped while the voice list loads", async () => {
    const synthesizer = createSpeechSynthesizer();

    synthesizer.speakText(UTTERANCE);
    synthesizer.stopSpeaking();
    await flushPromises();

    expect(speak).not.toHaveBeenCalled();
  });

  it("speaks only the last of two quick utterances", async () => {
    const synthesizer = createSpeechSynthesizer();

    synthesizer.speakText({ ...UTTERANCE, text: "1" });
    synthesizer.speakText({ ...UTTERANCE, text: "2" });
    await flushPromises();

    expect(vi.mocked(speak).mock.calls.map(([text]) => text)).toEqual(["2"]);
  });
});

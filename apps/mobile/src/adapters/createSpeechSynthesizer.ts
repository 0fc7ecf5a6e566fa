import { getAvailableVoicesAsync, speak, stop, type Voice } from "expo-speech";
import { Platform } from "react-native";
import type { SpeechSynthesizer, Utterance } from "@/services/feedbackServices";

const SPEECH_RATE = 0.95;

export function createSpeechSynthesizer(): SpeechSynthesizer {
  let currentUtterance: Utterance | null = null;

  async function startUtterance(utterance: Utterance): Promise<void> {
    const voices = await listVoices(getLanguageCode(utterance.languageTag));
    if (utterance !== currentUtterance) return;
    if (Platform.OS === "android") speakOnAndroid(utterance, voices);
    else speakOnIos(utterance, voices);
  }

  return {
    speakText(utterance) {
      currentUtterance = utterance;
      void stop();
      void startUtterance(utterance);
    },
    stopSpeaking() {
      if (currentUtterance) void stop();
      currentUtterance = null;
    },
  };
}

async function listVoices(languageCode: string): Promise<Voice[]> {
  // Android rejects when its speech engine has no voice list. The engine's default voice can still speak.
  const voices = await getAvailableVoicesAsync().catch(() => []);
  return voices.filter((voice) => getLanguageCode(voice.language) === languageCode);
}

/** Some Android voices synthesize online and the voice list has no flag for it. Google's local ones end in "-local". */
function speakOnAndroid({ text, anonymousText, languageTag }: Utterance, voices: Voice[]): void {
  const localVoices = voices.filter(({ identifier }) => identifier.endsWith("-local"));
  const voice = findClosestVoice(localVoices, languageTag);
  // Android's speech module accepts a language code and not a full tag.
  const language = getLanguageCode(languageTag);
  speak(voice ? text : anonymousText, { language, voice: voice?.identifier, rate: SPEECH_RATE });
}

/** A tag without a voice, such as "de-US" for German on a US phone, could get the voice of the device's language. */
function speakOnIos({ text, languageTag }: Utterance, voices: Voice[]): void {
  speak(text, { language: findClosestVoice(voices, languageTag)?.language ?? languageTag, rate: SPEECH_RATE });
}

function findClosestVoice(voices: Voice[], languageTag: string): Voice | undefined {
  return voices.find((voice) => voice.language === languageTag) ?? voices[0];
}

function getLanguageCode(languageTag: string): string {
  return languageTag.replace(/-.*/, "");
}

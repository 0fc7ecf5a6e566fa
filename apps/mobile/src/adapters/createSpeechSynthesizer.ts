import { getAvailableVoicesAsync, speak, stop } from "expo-speech";
import { Platform } from "react-native";
import type { SpeechSynthesizer, Utterance } from "@/services/feedbackServices";

const SPEECH_RATE = 0.95;

export function createSpeechSynthesizer(): SpeechSynthesizer {
  let currentUtterance: Utterance | null = null;

  // Some Android voices synthesize online and the voice list has no flag for it. Google's local ones end in "-local".
  async function speakOnAndroid(utterance: Utterance): Promise<void> {
    // Android's speech module accepts a language code and not a full tag.
    const language = utterance.languageTag.slice(0, 2);
    const localVoices = (await getAvailableVoicesAsync()).filter(
      (voice) => voice.identifier.endsWith("-local") && voice.language.split("-")[0] === language,
    );
    const voice = localVoices.find((candidate) => candidate.language === utterance.languageTag) ?? localVoices[0];
    if (utterance !== currentUtterance) return;
    speak(voice ? utterance.text : utterance.anonymousText, { language, voice: voice?.identifier, rate: SPEECH_RATE });
  }

  return {
    speakText(utterance) {
      currentUtterance = utterance;
      void stop();
      if (Platform.OS === "android") void speakOnAndroid(utterance);
      else speak(utterance.text, { language: utterance.languageTag, rate: SPEECH_RATE });
    },
    stopSpeaking() {
      if (currentUtterance) void stop();
      currentUtterance = null;
    },
  };
}

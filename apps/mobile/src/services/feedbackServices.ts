export type SoundName = "tap" | "count" | "mood" | "sticker" | "packUnlocked" | "tryAgain";

export type SoundPlayer = { playSound: (name: SoundName) => void; stopAll: () => void };

export type Haptics = { playLightImpact: () => void };

export type Utterance = {
  text: string;
  /** Spoken in place of `text` by a voice that might synthesize online. It holds nothing that a parent typed. */
  anonymousText: string;
  languageTag: string;
};

export type SpeechSynthesizer = {
  /** Interrupts the current utterance. */
  speakText: (utterance: Utterance) => void;
  stopSpeaking: () => void;
};

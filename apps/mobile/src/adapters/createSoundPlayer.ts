import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import type { SoundName, SoundPlayer } from "@/services/feedbackServices";
import count from "../../assets/sounds/count.wav";
import mood from "../../assets/sounds/mood.wav";
import packUnlocked from "../../assets/sounds/pack_unlocked.wav";
import sticker from "../../assets/sounds/sticker.wav";
import tap from "../../assets/sounds/tap.wav";
import tryAgain from "../../assets/sounds/try_again.wav";

export function createSoundPlayer(): SoundPlayer {
  void setAudioModeAsync({ playsInSilentMode: false, interruptionMode: "mixWithOthers" });
  const players: Record<SoundName, AudioPlayer> = {
    tap: createAudioPlayer(tap),
    count: createAudioPlayer(count),
    mood: createAudioPlayer(mood),
    sticker: createAudioPlayer(sticker),
    packUnlocked: createAudioPlayer(packUnlocked),
    tryAgain: createAudioPlayer(tryAgain),
  };

  return {
    playSound(name) {
      void players[name].seekTo(0);
      players[name].play();
    },
    stopAll() {
      for (const player of Object.values(players)) player.pause();
    },
  };
}

import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import type { SoundName, SoundPlayer } from "@/services/feedbackServices";
import count from "../../assets/sounds/count.wav";
import mood from "../../assets/sounds/mood.wav";
import packUnlocked from "../../assets/sounds/pack_unlocked.wav";
import sticker from "../../assets/sounds/sticker.wav";
import tap from "../../assets/sounds/tap.wav";
import tryAgain from "../../assets/sounds/try_again.wav";

// By default iOS deactivates the audio session when an effect ends, and speech uses the same session.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

export function createSoundPlayer(): SoundPlayer {
  void setAudioModeAsync({ playsInSilentMode: false, interruptionMode: "mixWithOthers" });
  const players: Record<SoundName, AudioPlayer> = {
    tap: createAudioPlayer(tap, PLAYER_OPTIONS),
    count: createAudioPlayer(count, PLAYER_OPTIONS),
    mood: createAudioPlayer(mood, PLAYER_OPTIONS),
    sticker: createAudioPlayer(sticker, PLAYER_OPTIONS),
    packUnlocked: createAudioPlayer(packUnlocked, PLAYER_OPTIONS),
    tryAgain: createAudioPlayer(tryAgain, PLAYER_OPTIONS),
  };
  const seekingPlayers = new Set<AudioPlayer>();

  async function restartPlayer(player: AudioPlayer): Promise<void> {
    // A finished Android player is not paused, so a seek alone would restart it without the ringer check in `play`.
    player.pause();
    seekingPlayers.add(player);
    await player.seekTo(0);
    if (seekingPlayers.delete(player)) player.play();
  }

  return {
    playSound(name) {
      // On iOS `play` throws if the audio session cannot be activated, as during a call. The effect is then skipped.
      restartPlayer(players[name]).catch(() => {});
    },
    stopAll() {
      seekingPlayers.clear();
      for (const player of Object.values(players)) player.pause();
    },
  };
}

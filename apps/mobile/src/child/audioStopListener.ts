import { selectIsMuted } from "@/profile/profileSelectors";
import { appBackgrounded } from "@/store/appEvents";
import type { AppStartListening } from "@/store/types";

/** Muting or leaving the app stops the sound and the speech that are playing. */
export function registerAudioStopListener(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      appBackgrounded.match(action) || (selectIsMuted(state) && !selectIsMuted(previousState)),
    effect: (_action, { extra }) => {
      extra.soundPlayer.stopAll();
      extra.speech.stopSpeaking();
    },
  });
}

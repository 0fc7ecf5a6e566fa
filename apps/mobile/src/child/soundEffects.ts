import { selectIsMuted } from "@/profile/profileSelectors";
import type { SoundName } from "@/services/feedbackServices";
import { appBackgrounded } from "@/store/appEvents";
import type { AppStartListening, AppThunk } from "@/store/types";

export function playSound(name: SoundName): AppThunk {
  return (_dispatch, getState, { soundPlayer }) => {
    if (!selectIsMuted(getState())) soundPlayer.playSound(name);
  };
}

/** Muting or leaving the app also stops what is already playing. */
export function registerMuteListener(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      appBackgrounded.match(action) || (selectIsMuted(state) && !selectIsMuted(previousState)),
    effect: (_action, { extra }) => {
      extra.soundPlayer.stopAll();
      extra.speech.stopSpeaking();
    },
  });
}

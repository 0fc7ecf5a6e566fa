import { selectIsMuted } from "@/profile/profileSelectors";
import type { SoundName } from "@/services/feedbackServices";
import type { AppThunk } from "@/store/types";

export function playSound(name: SoundName): AppThunk {
  return (_dispatch, getState, { soundPlayer }) => {
    if (!selectIsMuted(getState())) soundPlayer.playSound(name);
  };
}

import { useCallback } from "react";
import type { SoundName } from "@/services/feedbackServices";
import { useServices } from "@/services/ServicesContext";
import { useAppDispatch } from "@/store/hooks";
import { playSound } from "./soundEffects";

/** Returns a function that plays the haptic of a child's tap and, unless muted, `sound`. */
export function useTapFeedback(): (sound: SoundName | null) => void {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  return useCallback(
    (sound) => {
      haptics.playLightImpact();
      if (sound) dispatch(playSound(sound));
    },
    [dispatch, haptics],
  );
}

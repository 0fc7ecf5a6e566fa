import { ScalePressable, type ScalePressableProps } from "@two-skies/ui";
import type { ReactNode } from "react";
import type { SoundName } from "@/services/feedbackServices";
import { useTapFeedback } from "./useTapFeedback";

export type ChildButtonProps = ScalePressableProps & {
  /** Null for a button whose action makes its own sound. */
  sound?: SoundName | null;
};

export function ChildButton({ sound = "tap", onPress, ...pressableProps }: ChildButtonProps): ReactNode {
  const playTapFeedback = useTapFeedback();

  function handlePress(): void {
    playTapFeedback(sound);
    onPress();
  }

  return <ScalePressable {...pressableProps} onPress={handlePress} />;
}

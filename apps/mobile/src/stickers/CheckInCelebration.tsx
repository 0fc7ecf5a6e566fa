import { Sticker } from "@two-skies/artwork";
import { PopIn } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useAppSelector } from "@/store/hooks";
import { selectTodayStickerId } from "./stickerSelectors";

export function CheckInCelebration({ width }: { width: number }): ReactNode {
  const stickerId = useAppSelector(selectTodayStickerId);
  if (!stickerId) return null;

  return (
    <PopIn>
      <Sticker stickerId={stickerId} size={width} />
    </PopIn>
  );
}

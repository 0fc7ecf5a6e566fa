import { ChildCard, childColors, ChildText } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useAppSelector } from "@/store/hooks";
import { selectCheckInCelebrationStatus } from "./celebrationSlice";
import { useTodaySticker } from "./useTodaySticker";

/** The caption of `CheckInCelebration` for large text, which does not fit beside the house. */
export function CheckInCard(): ReactNode {
  const isVisible = useAppSelector(selectCheckInCelebrationStatus) === "visible";
  const sticker = useTodaySticker();
  if (!isVisible || !sticker) return null;

  return (
    <ChildCard>
      <ChildText variant="bodyBold" color={childColors.success} isCentered>
        {sticker.description}
      </ChildText>
    </ChildCard>
  );
}

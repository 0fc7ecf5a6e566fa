import type { Mood } from "@two-skies/core";
import { useTranslation } from "react-i18next";
import { selectNewPackIds } from "@/stickers/celebrationSlice";
import { selectNextLockedPack } from "@/stickers/stickerSelectors";
import { useProgressText } from "@/stickers/useProgressText";
import { useTodaySticker } from "@/stickers/useTodaySticker";
import { useAppSelector } from "@/store/hooks";

/** Says what `MoodReward` shows. Undefined without a `mood`. */
export function useRewardSpeechText(mood: Mood | undefined): string | undefined {
  const { t } = useTranslation();
  const todaySticker = useTodaySticker();
  const newPackIds = useAppSelector(selectNewPackIds);
  const progressText = useProgressText(useAppSelector(selectNextLockedPack));
  if (!mood) return undefined;

  const newPackTexts = newPackIds.map((packId) => t("stickers.newPack", { pack: t(`stickers.packNames.${packId}`) }));
  const packTexts = newPackTexts.length > 0 ? newPackTexts : [progressText];
  return [t(`mood.replies.${mood}`), todaySticker?.description, ...packTexts].filter(Boolean).join(" ");
}

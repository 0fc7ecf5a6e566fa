import { useTranslation } from "react-i18next";
import { selectNewPackIds } from "@/stickers/celebrationSlice";
import { selectNextLockedPack } from "@/stickers/stickerSelectors";
import { useProgressText } from "@/stickers/useProgressText";
import { useTodaySticker } from "@/stickers/useTodaySticker";
import { useAppSelector } from "@/store/hooks";

/** Says what `MoodReward` shows under its reply. */
export function useRewardDescription(): string {
  const { t } = useTranslation();
  const todaySticker = useTodaySticker();
  const newPackIds = useAppSelector(selectNewPackIds);
  const progressText = useProgressText(useAppSelector(selectNextLockedPack));

  const newPackTexts = newPackIds.map((packId) => t("stickers.newPack", { pack: t(`stickers.packNames.${packId}`) }));
  const packTexts = newPackTexts.length > 0 ? newPackTexts : [progressText];
  return [todaySticker?.description, ...packTexts].filter(Boolean).join(" ");
}

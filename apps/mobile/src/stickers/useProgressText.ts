import type { StickerPack } from "@two-skies/core";
import { useTranslation } from "react-i18next";
import { selectStreakEntries } from "@/mood/moodSelectors";
import { useAppSelector } from "@/store/hooks";

/** Says how many more days unlock `lockedPack`. Undefined without a pack. */
export function useProgressText(lockedPack: StickerPack | undefined): string | undefined {
  const { t } = useTranslation();
  const remainingDayCount = useAppSelector((state) =>
    lockedPack ? lockedPack.unlockStreak - selectStreakEntries(state).length : 0,
  );
  return (
    lockedPack &&
    t("stickers.remainingDays", { count: remainingDayCount, pack: t(`stickers.shortPackNames.${lockedPack.id}`) })
  );
}

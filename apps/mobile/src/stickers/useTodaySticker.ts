import type { StickerId } from "@two-skies/core";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "@/store/hooks";
import { selectNextLockedPack, selectTodayStickerId, selectTodayStickerStatus } from "./stickerSelectors";

type TodaySticker = {
  stickerId: StickerId;
  name: string;
  headline: string;
  /** Names the next locked pack when the child has every sticker of the unlocked ones. */
  nextPackText: string | undefined;
  /** All of the above as sentences, for speech and the screen reader. */
  description: string;
};

export function useTodaySticker(): TodaySticker | undefined {
  const { t } = useTranslation();
  const stickerId = useAppSelector(selectTodayStickerId);
  const status = useAppSelector(selectTodayStickerStatus);
  const nextPack = useAppSelector(selectNextLockedPack);
  if (!stickerId) return undefined;

  const name = t(`stickers.names.${stickerId}`);
  const headline = t(`stickers.headlines.${status}`);
  const nextPackText =
    status === "complete" && nextPack
      ? t("stickers.nextPack", { pack: t(`stickers.shortPackNames.${nextPack.id}`) })
      : undefined;
  const description = nextPackText ? `${headline} ${name}. ${nextPackText}.` : `${headline} ${name}.`;
  return { stickerId, name, headline, nextPackText, description };
}

import type { StickerId } from "@two-skies/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChildScreen } from "@/child/ChildScreen";
import { CARD_GAP, useContentSize } from "@/child/useContentSize";
import { useSpeech } from "@/child/useSpeech";
import { useAppSelector } from "@/store/hooks";
import { LockedPackPage } from "./LockedPackPage";
import { NEXT_PACK_HEIGHT_RATIO, NextPackCard } from "./NextPackCard";
import { PackPage } from "./PackPage";
import { PackTabs } from "./PackTabs";
import { StickerDialog } from "./StickerDialog";
import {
  selectEarnedCount,
  selectNextLockedPack,
  selectStickerCounts,
  selectTodayStickerPack,
  selectUnlockedPackIds,
} from "./stickerSelectors";
import { useProgressText } from "./useProgressText";

const TABS_HEIGHT_RATIO = 0.125;

export function StickerBookScreen(): ReactNode {
  const { t } = useTranslation();
  const speakText = useSpeech();
  const [pack, setPack] = useState(useAppSelector(selectTodayStickerPack));
  const [openStickerId, setOpenStickerId] = useState<StickerId | null>(null);
  const stickerCounts = useAppSelector(selectStickerCounts);
  const earnedCount = useAppSelector((state) => selectEarnedCount(state, pack));
  const isUnlocked = useAppSelector(selectUnlockedPackIds).includes(pack.id);
  const nextPack = useAppSelector(selectNextLockedPack);
  const progressText = useProgressText(isUnlocked ? nextPack : pack);

  const size = useContentSize();
  const tabsHeight = size.height * TABS_HEIGHT_RATIO;
  const nextPackSpace = isUnlocked && nextPack ? size.height * NEXT_PACK_HEIGHT_RATIO + CARD_GAP : 0;
  const pageSize = { width: size.width, height: size.height - tabsHeight - CARD_GAP - nextPackSpace };

  function getSpeechText(): string {
    const status = isUnlocked
      ? t("stickers.earnedCountSpeech", { earnedCount, total: pack.stickerIds.length })
      : t("stickers.unlockHint", { dayCount: pack.unlockStreak });
    return [`${t(`stickers.packNames.${pack.id}`)}.`, status, progressText].filter(Boolean).join(" ");
  }

  function getStickerTitle(stickerId: StickerId): string {
    return stickerCounts[stickerId] ? t(`stickers.names.${stickerId}`) : t("stickers.unearnedTitle");
  }

  function showSticker(stickerId: StickerId): void {
    setOpenStickerId(stickerId);
    speakText(() => getStickerTitle(stickerId));
  }

  return (
    <ChildScreen title={t("stickers.title")} getSpeechText={getSpeechText} speechKey={pack.id}>
      <PackTabs selectedPack={pack} size={{ ...size, height: tabsHeight }} onSelect={setPack} />
      {isUnlocked ? (
        <>
          <PackPage pack={pack} size={pageSize} onPressSticker={showSticker} />
          <NextPackCard contentSize={size} />
        </>
      ) : (
        <LockedPackPage pack={pack} size={pageSize} />
      )}
      {openStickerId && (
        <StickerDialog
          stickerId={openStickerId}
          title={getStickerTitle(openStickerId)}
          count={stickerCounts[openStickerId] ?? 0}
          onPress={() => showSticker(openStickerId)}
          onClose={() => setOpenStickerId(null)}
        />
      )}
    </ChildScreen>
  );
}

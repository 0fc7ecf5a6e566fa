import { STICKER_PACKS, type Mood } from "@two-skies/core";
import { useFontScale } from "@two-skies/ui";
import { useEffect, type ReactNode } from "react";
import { CARD_GAP, type Size } from "@/child/useContentSize";
import { packCelebrationEnded, selectNewPackIds } from "@/stickers/celebrationSlice";
import { NewPackCard } from "@/stickers/NewPackCard";
import { NextPackCard } from "@/stickers/NextPackCard";
import { selectNextLockedPack } from "@/stickers/stickerSelectors";
import { TodayStickerCard } from "@/stickers/TodayStickerCard";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { MoodReply } from "./MoodReply";

const PACK_CARD_HEIGHT_RATIO = 0.26;

/** The reply to `mood`, the day's sticker, and the newly unlocked packs or else the progress to the next one. */
export function MoodReward({ mood, size }: { mood: Mood; size: Size }): ReactNode {
  const dispatch = useAppDispatch();
  const fontScale = useFontScale();
  const newPackIds = useAppSelector(selectNewPackIds);
  const newPacks = STICKER_PACKS.filter((pack) => newPackIds.includes(pack.id));
  const hasPackCard = useAppSelector(selectNextLockedPack) !== undefined || newPacks.length > 0;
  // Large text needs the width more than the face does.
  const faceSize = Math.min((size.width * 0.3) / fontScale, size.height * 0.21);
  const packCardHeight = hasPackCard ? size.height * PACK_CARD_HEIGHT_RATIO : 0;

  useEffect(() => () => void dispatch(packCelebrationEnded()), [dispatch]);

  return (
    <>
      <MoodReply mood={mood} faceSize={faceSize} />
      <TodayStickerCard size={{ ...size, height: size.height - faceSize - packCardHeight - 2 * CARD_GAP }} />
      {newPacks.map((pack) => (
        <NewPackCard key={pack.id} pack={pack} stickerSize={Math.min(size.width * 0.2, size.height * 0.13)} />
      ))}
      {newPacks.length === 0 && <NextPackCard contentSize={size} />}
    </>
  );
}

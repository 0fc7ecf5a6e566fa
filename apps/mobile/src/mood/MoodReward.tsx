import { STICKER_PACKS, type Mood } from "@two-skies/core";
import { useEffect, type ReactNode } from "react";
import type { Size } from "@/child/useContentSize";
import { packCelebrationEnded, selectNewPackIds } from "@/stickers/celebrationSlice";
import { NewPackCard } from "@/stickers/NewPackCard";
import { NextPackCard } from "@/stickers/NextPackCard";
import { TodayStickerCard } from "@/stickers/TodayStickerCard";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { MoodReply } from "./MoodReply";

/** The reply to `mood`, the day's sticker, and the newly unlocked packs or else the progress to the next one. */
export function MoodReward({ mood, size }: { mood: Mood; size: Size }): ReactNode {
  const dispatch = useAppDispatch();
  const newPackIds = useAppSelector(selectNewPackIds);
  const newPacks = STICKER_PACKS.filter((pack) => newPackIds.includes(pack.id));

  useEffect(() => () => void dispatch(packCelebrationEnded()), [dispatch]);

  return (
    <>
      <MoodReply mood={mood} faceSize={Math.min(size.width * 0.3, size.height * 0.21)} />
      <TodayStickerCard pictureSize={size.height * 0.36} />
      {newPacks.map((pack) => (
        <NewPackCard key={pack.id} pack={pack} stickerSize={Math.min(size.width * 0.2, size.height * 0.13)} />
      ))}
      {newPacks.length === 0 && <NextPackCard contentSize={size} />}
    </>
  );
}

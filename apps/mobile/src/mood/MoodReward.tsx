import { MoodFace } from "@two-skies/artwork";
import { STICKER_PACKS, type Mood } from "@two-skies/core";
import { childCardStyle, ChildText, PopIn, spacing, Sway } from "@two-skies/ui";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useChildLayout } from "@/child/useChildLayout";
import type { Size } from "@/child/useContentSize";
import { packCelebrationEnded, selectNewPackIds } from "@/stickers/celebrationSlice";
import { NewPackCard } from "@/stickers/NewPackCard";
import { NextPackCard } from "@/stickers/NextPackCard";
import { TodayStickerCard } from "@/stickers/TodayStickerCard";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

/** The reply to `mood`, the day's sticker, and the packs that have just unlocked or else the progress to the next one. */
export function MoodReward({ mood, size }: { mood: Mood; size: Size }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isCompact, isTablet } = useChildLayout();
  const newPackIds = useAppSelector(selectNewPackIds);
  const newPacks = STICKER_PACKS.filter((pack) => newPackIds.includes(pack.id));
  const phoneVariant = isCompact ? "bodyBold" : "heading";

  useEffect(() => () => void dispatch(packCelebrationEnded()), [dispatch]);

  return (
    <>
      <View style={[styles.reply, isCompact && styles.compactReply]}>
        <PopIn>
          <Sway>
            <MoodFace mood={mood} size={size.height * 0.21} />
          </Sway>
        </PopIn>
        <ChildText
          variant={isTablet ? "title" : phoneVariant}
          isCentered={!isCompact}
          style={isCompact && styles.compactText}
        >
          {t(`mood.replies.${mood}`)}
        </ChildText>
      </View>
      <TodayStickerCard pictureSize={size.height * 0.27} />
      {newPacks.map((pack) => (
        <NewPackCard key={pack.id} pack={pack} stickerSize={Math.min(size.width * 0.2, size.height * 0.13)} />
      ))}
      {newPacks.length === 0 && <NextPackCard contentSize={size} />}
    </>
  );
}

const styles = StyleSheet.create({
  reply: {
    ...childCardStyle,
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
  },
  compactReply: { flexDirection: "row" },
  compactText: { flex: 1 },
});

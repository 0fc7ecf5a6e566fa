import { LockedPackPicture, MoodFace } from "@two-skies/artwork";
import type { StickerPack } from "@two-skies/core";
import { childColors, ChildText, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Size } from "@/child/useContentSize";
import { selectStreakEntries } from "@/mood/moodSelectors";
import { useAppSelector } from "@/store/hooks";
import { useProgressText } from "./useProgressText";

const ROW_COUNTS = [1, 2, 3, 5];
/** Dashes on a smaller circle no longer read as a circle. */
const MIN_DASHED_SLOT_SIZE = 28;
const FACE_SIZE_RATIO = 0.88;

type Props = {
  lockedPack: StickerPack;
  /** The area that the pictures fit into. */
  maxSize: Size;
};

/** One slot for each day that the pack needs: the child's face of that day, or a dashed circle. Then the pack. */
export function StreakProgress({ lockedPack, maxSize }: Props): ReactNode {
  const { t } = useTranslation();
  const entries = useAppSelector(selectStreakEntries);
  const progressText = useProgressText(lockedPack);
  const slotCount = lockedPack.unlockStreak;
  const packPictureSize = Math.min(maxSize.height, maxSize.width * 0.2);
  const { columnCount, slotSize } = getSlotLayout(slotCount, { ...maxSize, width: maxSize.width - packPictureSize });
  const faceSize = slotSize * FACE_SIZE_RATIO;

  return (
    <View style={styles.progress}>
      <View style={styles.pictures}>
        <View
          accessible
          role="img"
          aria-label={t("stickers.progressLabel", { dayCount: entries.length, total: slotCount })}
          style={[styles.slots, { width: slotSize * columnCount }]}
        >
          {Array.from({ length: slotCount }, (_, index) => (
            <View key={index} style={[styles.slot, { width: slotSize, height: slotSize }]}>
              {entries[index] ? (
                <MoodFace mood={entries[index].mood} size={faceSize} />
              ) : (
                <View
                  style={[
                    styles.emptySlot,
                    slotSize >= MIN_DASHED_SLOT_SIZE && styles.dashedSlot,
                    { borderRadius: slotSize / 2 },
                  ]}
                />
              )}
            </View>
          ))}
        </View>
        <LockedPackPicture size={packPictureSize} />
      </View>
      <ChildText variant="label" isCentered>
        {progressText}
      </ChildText>
    </View>
  );
}

/** The arrangement in full rows that gives the largest slots. */
function getSlotLayout(slotCount: number, { width, height }: Size): { columnCount: number; slotSize: number } {
  return ROW_COUNTS.filter((rowCount) => slotCount % rowCount === 0)
    .map((rowCount) => {
      const columnCount = slotCount / rowCount;
      return { columnCount, slotSize: Math.floor(Math.min(width / columnCount, height / rowCount)) };
    })
    .reduce((best, layout) => (layout.slotSize > best.slotSize ? layout : best));
}

const styles = StyleSheet.create({
  progress: { alignItems: "center", gap: spacing.xs },
  pictures: { flexDirection: "row", alignItems: "center" },
  slots: { flexDirection: "row", flexWrap: "wrap" },
  slot: { alignItems: "center", justifyContent: "center" },
  emptySlot: { width: "82%", height: "82%", borderWidth: 1, borderColor: childColors.textMuted },
  dashedSlot: { borderWidth: 2, borderStyle: "dashed" },
});

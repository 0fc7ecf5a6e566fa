import { childCardStyle, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Size } from "@/child/useContentSize";
import { useAppSelector } from "@/store/hooks";
import { selectNextLockedPack } from "./stickerSelectors";
import { StreakProgress } from "./StreakProgress";

/** The card's share of the height of a screen's content. */
export const NEXT_PACK_HEIGHT_RATIO = 0.17;

/** The progress to the next locked pack. Renders nothing when every pack is unlocked. */
export function NextPackCard({ contentSize }: { contentSize: Size }): ReactNode {
  const nextPack = useAppSelector(selectNextLockedPack);
  if (!nextPack) return null;
  const height = Math.floor(contentSize.height * NEXT_PACK_HEIGHT_RATIO);

  return (
    <View style={[styles.card, { minHeight: height }]}>
      <StreakProgress
        lockedPack={nextPack}
        maxSize={{ width: contentSize.width - spacing.lg, height: height * 0.52 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ card: { ...childCardStyle, justifyContent: "center", padding: spacing.sm } });

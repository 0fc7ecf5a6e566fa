import { BagPicture, HomeIcon } from "@two-skies/artwork";
import {
  ChildCard,
  childColors,
  ChildText,
  PopIn,
  radius,
  Sway,
  useAnnouncement,
  useFontScale,
  useSizeClass,
} from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { selectHomeNames } from "@/profile/profileSelectors";
import { useAppSelector } from "@/store/hooks";
import { Confetti } from "./Confetti";
import { formatPackingProgress } from "./describePacking";
import type { PackingChecklist } from "./packingSelectors";

/** At the default text size. */
export const PACKING_PROGRESS_HEIGHTS = { compact: 90, regular: 98, large: 122 };

/** A bar that fills from the bag to the home that the child switches to. */
export function PackingProgress({ checklist }: { checklist: PackingChecklist }): ReactNode {
  const { t } = useTranslation();
  const height = PACKING_PROGRESS_HEIGHTS[useSizeClass()];
  const fontScale = useFontScale();
  const homeNames = useAppSelector(selectHomeNames);
  const { switchDay, items, uncheckedItems } = checklist;
  const isComplete = uncheckedItems.length === 0;
  // Large text needs the width more than the pictures do.
  const pictureSize = (height * 0.64) / fontScale;
  const bag = <BagPicture size={pictureSize} />;
  useAnnouncement(isComplete ? t("packing.complete") : undefined);

  return (
    <ChildCard style={[styles.card, { minHeight: height }]}>
      {isComplete ? (
        <PopIn>
          <Sway>{bag}</Sway>
        </PopIn>
      ) : (
        bag
      )}
      <View accessible style={styles.status}>
        <ChildText variant="title" color={isComplete ? childColors.success : childColors.text} isCentered>
          {isComplete ? t("packing.complete") : formatPackingProgress(checklist)}
        </ChildText>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${100 * (1 - uncheckedItems.length / items.length)}%` }]} />
        </View>
        <ChildText variant="label" color={childColors.textMuted} isCentered>
          {t("packing.destination", { home: homeNames[switchDay.home] })}
        </ChildText>
      </View>
      <HomeIcon home={switchDay.home} size={pictureSize} />
      {isComplete && <Confetti />}
    </ChildCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 10, padding: 12 },
  status: { flex: 1, gap: 4 },
  track: { padding: 2, borderRadius: radius.pill, borderWidth: 2, borderColor: childColors.success },
  bar: { height: 8, borderRadius: radius.pill, backgroundColor: childColors.success },
});

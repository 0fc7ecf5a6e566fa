import { HOME_COLORS, HomeIcon } from "@two-skies/artwork";
import { childCardStyle, childColors, ChildText, radius, spacing, touchTarget } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChildButton } from "@/child/ChildButton";
import { RoundButton } from "@/child/RoundButton";
import { selectTodayStatus } from "@/schedule/todaySelectors";
import { useAppSelector } from "@/store/hooks";

export type Pagination = { canGoBack: boolean; canGoForward: boolean; onStep: (direction: -1 | 1) => void };

type Props = Pagination & { previousLabel: string; nextLabel: string; onTodayPress: () => void };

/** Arrows on both sides of a button that looks like today's cell in the month grid. */
export function PaginationBar(props: Props): ReactNode {
  const { canGoBack, canGoForward, onStep, previousLabel, nextLabel, onTodayPress } = props;
  const { t } = useTranslation();
  const home = useAppSelector((state) => selectTodayStatus(state)?.day.home);

  return (
    <View style={styles.bar}>
      <RoundButton icon="arrow-back" label={previousLabel} disabled={!canGoBack} onPress={() => onStep(-1)} />
      <ChildButton label={t("common.today")} onPress={onTodayPress} style={styles.todayButton}>
        {home && (
          <View style={[styles.todayCell, { backgroundColor: HOME_COLORS[home].tint }]}>
            <HomeIcon home={home} size={26} />
          </View>
        )}
        <ChildText variant="heading" numberOfLines={1} adjustsFontSizeToFit style={styles.todayLabel}>
          {t("common.today")}
        </ChildText>
      </ChildButton>
      <RoundButton icon="arrow-forward" label={nextLabel} disabled={!canGoForward} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", justifyContent: "space-between", gap: spacing.sm },
  todayButton: {
    ...childCardStyle,
    flexShrink: 1,
    minWidth: 148,
    minHeight: touchTarget.child,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  todayLabel: { flexShrink: 1 },
  todayCell: { padding: 3, borderRadius: 12, borderWidth: 2, borderColor: childColors.text },
});

import { HomeIcon } from "@two-skies/artwork";
import {
  getOtherHome,
  previewOverride,
  type OverrideDraft,
  type OverrideOverlap,
  type Schedule,
} from "@two-skies/core";
import { Banner, Card, ParentText, Row, spacing, useAnnouncement } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDateRangeFormatter } from "@/forms/useDateRangeFormatter";
import { selectHomeNames } from "@/profile/profileSelectors";
import { useAppSelector } from "@/store/hooks";
import { ChangedNightGrid } from "./ChangedNightGrid";
import { TruncatedList } from "./TruncatedList";

type Props = { schedule: Schedule; draft: OverrideDraft };

export function OverridePreview({ schedule, draft }: Props): ReactNode {
  const { t } = useTranslation();
  const formatDateRange = useDateRangeFormatter();
  const homeNames = useAppSelector(selectHomeNames);
  const { savedSchedule, changedNightCount, changedRanges, overlaps } = previewOverride(schedule, draft);
  const summary =
    changedNightCount === 0
      ? t("overrides.preview.noChange")
      : t("overrides.preview.changes", { count: changedNightCount });
  // One announcement, because on iOS this one interrupts those of the banners.
  useAnnouncement([summary, ...overlaps.filter((overlap) => overlap.isReplacedByDraft).map(describeOverlap)].join(" "));

  function describeOverlap(overlap: OverrideOverlap): string {
    const name = overlap.label
      ? t("overrides.overlap.named", { label: overlap.label })
      : t("overrides.overlap.unnamed");
    const dates = formatDateRange(overlap, "monthDay");
    return t(overlap.isReplacedByDraft ? "overrides.overlap.replaced" : "overrides.overlap.kept", { name, dates });
  }

  return (
    <>
      <TruncatedList>
        {overlaps.map((overlap, index) => (
          <Banner
            key={index}
            tone={overlap.isReplacedByDraft ? "warning" : "info"}
            message={describeOverlap(overlap)}
          />
        ))}
      </TruncatedList>
      <Card style={[styles.card, changedNightCount > 0 && styles.cardWithRows]}>
        <ParentText variant="bodyBold" role="heading">
          {summary}
        </ParentText>
        <ChangedNightGrid schedule={savedSchedule} range={draft} changedRanges={changedRanges} />
        <TruncatedList>
          {changedRanges.map((range) => (
            <Row
              key={range.startDate}
              leading={<HomeIcon home={range.home} size={34} />}
              title={formatDateRange(range, "short")}
              detail={t("overrides.preview.homeChange", {
                home: homeNames[range.home],
                previousHome: homeNames[getOtherHome(range.home)],
              })}
            />
          ))}
        </TruncatedList>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: 12 },
  cardWithRows: { paddingBottom: spacing.xs },
});

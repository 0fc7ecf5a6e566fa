import { findConsecutiveOddWeeks, type DateRange } from "@two-skies/core";
import { Banner, ParentText, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDateFormatter } from "@/locale/useDateFormatter";

/** Points out weeks 53 and 1. The pair occurs every five or six years, so it also names the next one after `endDate`. */
export function OddWeeksNotice({ startDate, endDate }: DateRange): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const monday = findConsecutiveOddWeeks(startDate);

  return (
    <View style={styles.notice}>
      {monday <= endDate ? (
        <Banner tone="warning" message={t("patterns.preview.oddWeeks")} />
      ) : (
        <ParentText variant="caption" tone="muted">
          {t("patterns.preview.nextOddWeeks", { month: formatDate(monday, "monthWithYear") })}
        </ParentText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: spacing.sm } });

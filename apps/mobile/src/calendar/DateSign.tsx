import { getDateParts, isSameYear, type IsoDate } from "@two-skies/core";
import { childColors, ChildText } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { selectToday } from "@/clock/clockSlice";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { useAppSelector } from "@/store/hooks";

const COLORS = { header: "#C93D3D", post: "#B9814A" };

/** A calendar page on a post. It shows the year unless that is the current one. */
export function DateSign({ date, width }: { date: IsoDate; width: number }): ReactNode {
  const { formatDate, formatDateInContext } = useDateFormatter();
  const today = useAppSelector(selectToday);
  const { day } = getDateParts(date);

  return (
    <View accessible role="img" aria-label={formatDateInContext(date, "long")} style={styles.sign}>
      <View style={[styles.page, { width, borderRadius: width * 0.16 }]}>
        <ChildText
          variant="label"
          color={childColors.textOnDark}
          isCentered
          allowFontScaling={false}
          style={[styles.month, { fontSize: width * 0.165, paddingVertical: width * 0.04 }]}
        >
          {formatDate(date, isSameYear(date, today) ? "month" : "monthWithYear")}
        </ChildText>
        <ChildText variant="display" isCentered allowFontScaling={false} style={{ fontSize: width * 0.52 }}>
          {day}
        </ChildText>
      </View>
      <View style={[styles.post, { width: width * 0.11, height: width * 0.3 }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { alignItems: "center" },
  page: { overflow: "hidden", borderWidth: 2, borderColor: COLORS.header, backgroundColor: childColors.card },
  month: { backgroundColor: COLORS.header },
  post: { borderBottomLeftRadius: 4, borderBottomRightRadius: 4, backgroundColor: COLORS.post },
});

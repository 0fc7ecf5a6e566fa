import { EventIcon } from "@two-skies/artwork";
import type { IsoDate } from "@two-skies/core";
import { ChildCard, ChildText, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { useChildLayout } from "./useChildLayout";
import { useDayEvents } from "./useDayEvents";

/** A card with the events of `date` in time order. Renders nothing when there are none. */
export function DayEventList({ date }: { date: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const { rowPictureSize } = useChildLayout();
  const events = useDayEvents(date);
  if (events.length === 0) return null;

  return (
    <ChildCard role="list" aria-label={t("calendar.events")} style={styles.card}>
      {events.map(({ id, icon, title, time }) => (
        <View key={id} accessible role="listitem" style={styles.row}>
          <EventIcon iconId={icon} size={rowPictureSize} />
          <View style={styles.text}>
            <ChildText variant="bodyBold" style={styles.title}>
              {title}
            </ChildText>
            {time !== undefined && <ChildText>{formatTime(time)}</ChildText>}
          </View>
        </View>
      ))}
    </ChildCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingLeft: 12, gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  // Large text moves the time under the title.
  text: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  title: { flexGrow: 1, flexBasis: "60%" },
});

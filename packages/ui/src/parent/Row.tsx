import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "../fontScale";
import type { IconName } from "../Icon";
import { spacing } from "../theme";
import { IconBadge } from "./IconBadge";
import { ParentText, type TextTone } from "./ParentText";

export type RowProps = {
  title: string;
  detail?: string;
  detailTone?: TextTone;
  icon?: IconName;
  /** A picture in place of `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function Row({ title, detail, detailTone = "muted", icon, leading, trailing }: RowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {icon && !isLargeText ? <IconBadge icon={icon} /> : leading}
      <View style={styles.text}>
        <ParentText variant="bodyBold">{title}</ParentText>
        {detail !== undefined && (
          <ParentText variant="caption" tone={detailTone}>
            {detail}
          </ParentText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: spacing.sm },
  text: { flex: 1 },
});

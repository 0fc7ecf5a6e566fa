import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "../Icon";
import { parentColors, radius } from "../theme";
import type { TextTone } from "./ParentText";

type Props = { icon: IconName; tone?: TextTone; isLarge?: boolean };

/** An icon on a disc: small inside a row, large above the text of a screen. */
export function IconBadge({ icon, tone = "primary", isLarge }: Props): ReactNode {
  return (
    <View style={[styles.badge, isLarge ? styles.large : styles.small]}>
      <Icon name={icon} color={parentColors[tone]} size={isLarge ? 32 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  small: { width: 38, height: 38, backgroundColor: parentColors.background },
  large: { width: 68, height: 68, backgroundColor: parentColors.surface },
});

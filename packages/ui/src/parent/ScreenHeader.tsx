import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "./IconButton";
import { ParentText } from "./ParentText";

type Props = { title: string; backLabel: string; onBack: () => void; trailing?: ReactNode };

export function ScreenHeader({ title, backLabel, onBack, trailing }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton label={backLabel} icon="chevron-back" onPress={onBack} />
      <ParentText variant="title" role="heading" style={styles.title}>
        {title}
      </ParentText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", marginLeft: -12, marginRight: -8 },
  title: { flex: 1 },
});

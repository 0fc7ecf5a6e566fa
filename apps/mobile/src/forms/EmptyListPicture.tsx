import { parentColors, radius, Sway } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** `center` is about 96 points square, and the sides about 52. */
type Props = { left: ReactNode; center: ReactNode; right: ReactNode };

/** Three drawings on overlapping discs. */
export function EmptyListPicture({ left, center, right }: Props): ReactNode {
  return (
    <View style={styles.picture}>
      <View style={[styles.disc, styles.center]}>
        <Sway>{center}</Sway>
      </View>
      <View style={[styles.disc, styles.side, styles.left]}>{left}</View>
      <View style={[styles.disc, styles.side, styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: 264, alignItems: "center" },
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  center: { width: 156, height: 156, backgroundColor: parentColors.surface },
  side: { position: "absolute", bottom: 0, width: 76, height: 76, backgroundColor: parentColors.divider },
  left: { left: 0 },
  right: { right: 0 },
});

import { HOME_COLORS, HomeSymbol } from "@two-skies/artwork";
import type { Home } from "@two-skies/core";
import { parentColors, ParentText, radius } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

type Props = ViewProps & {
  home: Home;
  /** Shown above the symbol, such as the day of the month. */
  text: string;
  symbolSize?: number;
  /** For a night that is shown only as context. */
  isMuted?: boolean;
};

/** One night on a parent screen. The caller sets its width and its accessibility props. */
export function NightTile({ home, text, symbolSize = 21, isMuted, style, children, ...viewProps }: Props): ReactNode {
  const backgroundColor = isMuted ? parentColors.background : HOME_COLORS[home].tint;
  return (
    <View style={[styles.tile, { backgroundColor }, style]} {...viewProps}>
      <ParentText
        variant="label"
        tone={isMuted ? "muted" : "onPrimary"}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.text}
      >
        {text}
      </ParentText>
      <HomeSymbol home={home} size={symbolSize} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minHeight: 44, alignItems: "center", justifyContent: "center", paddingBottom: 2, borderRadius: radius.small },
  text: { fontSize: 13 },
});

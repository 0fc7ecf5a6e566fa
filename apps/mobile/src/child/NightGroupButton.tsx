import { Bed, BED_ASPECT_RATIO, HOME_COLORS } from "@two-skies/artwork";
import type { Home } from "@two-skies/core";
import { CheckBadge, ChildText } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChildButton } from "./ChildButton";
import type { NightGroup } from "./groupNights";

const SMALL_BED_RATIO = 0.42;

type Props = {
  group: NightGroup;
  /** The home of each night of `group`. */
  homes: Home[];
  width: number;
  height: number;
  isCounted: boolean;
  onPress: () => void;
};

/** A numbered bed. A group of several nights has two small beds above it, one for each home if it has both. */
export function NightGroupButton({ group, homes, width, height, isCounted, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const isSingleNight = group.firstNight === group.lastNight;
  const home = homes.at(-1) ?? "A";
  const otherHome = homes.find((nightHome) => nightHome !== home) ?? home;
  const bedWidth = isSingleNight ? width * 0.88 : Math.min(width * 0.88, height);

  return (
    <ChildButton
      role="checkbox"
      aria-checked={isCounted}
      label={isSingleNight ? t("today.counter.night", group) : t("today.counter.nightRange", group)}
      sound="count"
      onPress={onPress}
      style={[styles.button, { width, height }, isCounted && { backgroundColor: HOME_COLORS[home].tint }]}
    >
      {!isSingleNight && (
        <View style={[styles.smallBeds, { marginBottom: -bedWidth * 0.08 }]}>
          <Bed home={otherHome} width={bedWidth * SMALL_BED_RATIO} />
          <Bed home={home} width={bedWidth * SMALL_BED_RATIO} />
        </View>
      )}
      <View>
        <Bed home={home} width={bedWidth} />
        <View style={[styles.numeral, { left: bedWidth * 0.3, height: (bedWidth / BED_ASPECT_RATIO) * 0.9 }]}>
          <ChildText
            variant="label"
            allowFontScaling={false}
            style={{ fontSize: bedWidth * (group.lastNight < 100 ? 0.33 : 0.25) }}
          >
            {group.lastNight}
          </ChildText>
        </View>
      </View>
      {isCounted && <CheckBadge size={width * 0.28} style={styles.badge} />}
    </ChildButton>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "flex-end", paddingBottom: 4, borderRadius: 14 },
  smallBeds: { flexDirection: "row", gap: 1, marginLeft: "10%" },
  numeral: { position: "absolute", top: 0, right: 0, alignItems: "center", justifyContent: "center" },
  badge: { position: "absolute", top: 0, right: 0 },
});

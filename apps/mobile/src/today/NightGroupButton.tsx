import { Bed, BED_ASPECT_RATIO, HOME_COLORS } from "@two-skies/artwork";
import type { Home } from "@two-skies/core";
import { CheckBadge, ChildText } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChildButton } from "@/child/ChildButton";
import type { NightGroup } from "./groupNights";

type Props = { group: NightGroup; home: Home; width: number; height: number; isCounted: boolean; onPress: () => void };

/** A numbered bed. A group of several nights has more beds behind it. */
export function NightGroupButton({ group, home, width, height, isCounted, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const isSingleNight = group.firstNight === group.lastNight;
  const bedWidth = width * (isSingleNight ? 0.88 : 0.8);
  const stackOffset = isSingleNight ? 0 : bedWidth * 0.06;

  return (
    <ChildButton
      role="checkbox"
      aria-checked={isCounted}
      label={isSingleNight ? t("today.counter.night", group) : t("today.counter.nightRange", group)}
      sound="count"
      onPress={onPress}
      style={[styles.button, { width, height }, isCounted && { backgroundColor: HOME_COLORS[home].tint }]}
    >
      <View style={{ top: stackOffset * 1.5, right: stackOffset }}>
        {!isSingleNight &&
          [2, 1].map((depth) => (
            <View
              key={depth}
              style={[
                styles.rearBed,
                { left: depth * stackOffset, bottom: depth * stackOffset * 1.5, opacity: 0.6 / depth },
              ]}
            >
              <Bed home={home} width={bedWidth} />
            </View>
          ))}
        <View>
          <Bed home={home} width={bedWidth} />
        </View>
        <View style={[styles.numeral, { height: (bedWidth / BED_ASPECT_RATIO) * 0.9 }]}>
          <ChildText
            variant="label"
            allowFontScaling={false}
            style={{ fontSize: bedWidth * (group.lastNight < 100 ? 0.31 : 0.26) }}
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
  button: { alignItems: "center", justifyContent: "center", borderRadius: 14 },
  rearBed: { position: "absolute" },
  numeral: { position: "absolute", top: 0, left: "30%", right: 0, alignItems: "center", justifyContent: "center" },
  badge: { position: "absolute", top: 0, right: 0 },
});

import { Sticker } from "@two-skies/artwork";
import type { StickerId } from "@two-skies/core";
import { PopIn, Sway } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

const STICKER_SIZE_RATIO = 0.78;
const SPARKLE_DELAY_MS = 200;
/** A four-pointed star of radius 10 around the origin. */
const SPARKLE_PATH = "M0-10Q2-2 10 0Q2 2 0 10Q-2 2-10 0Q-2-2 0-10Z";
const SPARKLES = [
  { x: 10, y: 17, scale: 0.8, color: "#FFC93D" },
  { x: 27, y: 5, scale: 0.4, color: "#FF7FB2" },
  { x: 88, y: 11, scale: 0.7, color: "#FF7FB2" },
  { x: 95, y: 33, scale: 0.4, color: "#3CC7B0" },
  { x: 91, y: 82, scale: 0.75, color: "#FFC93D" },
  { x: 7, y: 76, scale: 0.55, color: "#3CC7B0" },
];

type Props = { stickerId: StickerId; size: number; delayMs?: number };

/** The sticker pops in, then the sparkles around it. */
export function SparklingSticker({ stickerId, size, delayMs = 0 }: Props): ReactNode {
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <PopIn delayMs={delayMs + SPARKLE_DELAY_MS} style={StyleSheet.absoluteFill}>
        <Sway>
          <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
            {SPARKLES.map(({ x, y, scale, color }) => (
              <Path
                key={x}
                d={SPARKLE_PATH}
                transform={`translate(${x} ${y}) scale(${scale})`}
                fill={color}
                stroke={color}
                strokeWidth={2}
                strokeLinejoin="round"
              />
            ))}
          </Svg>
        </Sway>
      </PopIn>
      <PopIn delayMs={delayMs}>
        <Sticker stickerId={stickerId} size={size * STICKER_SIZE_RATIO} />
      </PopIn>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: "center", justifyContent: "center" } });

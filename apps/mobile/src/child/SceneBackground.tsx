import { BACKGROUND_THEMES, BackgroundScene, type SceneClearance } from "@two-skies/artwork";
import { childColors } from "@two-skies/ui";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { selectBackgroundId } from "@/profile/profileSelectors";
import { useAppSelector } from "@/store/hooks";

const DEFAULT_HORIZON_RATIO = 0.86;

export type BackgroundLayout = SceneClearance & {
  /** The ground line, in points from the top of the window. */
  horizonY?: number;
};

type Props = BackgroundLayout & { children: ReactNode };

/** Fills the window with the child's chosen background and sets the status bar to match. */
export function SceneBackground({ horizonY, children, ...clearance }: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const backgroundId = useAppSelector(selectBackgroundId);
  const { isDark, groundColor } = BACKGROUND_THEMES[backgroundId];

  return (
    <View style={[styles.screen, { backgroundColor: groundColor }]}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <View testID={`background-${backgroundId}`} style={StyleSheet.absoluteFill}>
        <BackgroundScene
          backgroundId={backgroundId}
          width={width}
          height={height}
          horizonY={horizonY ?? height * DEFAULT_HORIZON_RATIO}
          {...clearance}
        />
      </View>
      {children}
    </View>
  );
}

/** The color of text that stands directly on the sky. */
export function useSkyTextColor(): string {
  return BACKGROUND_THEMES[useAppSelector(selectBackgroundId)].isDark ? childColors.textOnDark : childColors.text;
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: "hidden" } });

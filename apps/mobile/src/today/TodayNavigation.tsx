import { BackgroundsPicture, CalendarPicture, Sticker } from "@two-skies/artwork";
import { childCardStyle, ChildText } from "@two-skies/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChildButton } from "@/child/ChildButton";
import { selectTodayMood } from "@/mood/moodSelectors";
import { selectTodayStickerId } from "@/stickers/stickerSelectors";
import { useAppSelector } from "@/store/hooks";
import { MoodPicture } from "./MoodPicture";
import { useTodayMetrics } from "./useTodayMetrics";

type Destination = { routeName: "mood" | "stickers" | "calendar" | "backgrounds"; picture: ReactNode; hint?: string };

/** Four buttons in one row, or two by two. */
export function TodayNavigation({ isGrid = false }: { isGrid?: boolean }): ReactNode {
  const { t } = useTranslation();
  const mood = useAppSelector(selectTodayMood);
  const stickerId = useAppSelector(selectTodayStickerId) ?? "fox";
  const { gap, cardPadding, buttonPictureSize: size } = useTodayMetrics();

  const destinations: Destination[] = [
    { routeName: "mood", picture: <MoodPicture mood={mood} size={size} />, hint: mood && t(`mood.names.${mood}`) },
    { routeName: "stickers", picture: <Sticker stickerId={stickerId} size={size} /> },
    { routeName: "calendar", picture: <CalendarPicture size={size} /> },
    { routeName: "backgrounds", picture: <BackgroundsPicture size={size} /> },
  ];

  return (
    <View style={[styles.row, isGrid && styles.grid, { gap }]}>
      {destinations.map(({ routeName, picture, hint }) => (
        <ChildButton
          key={routeName}
          label={t(`today.navigation.${routeName}`)}
          accessibilityHint={hint}
          onPress={() => router.navigate(`/${routeName}`)}
          style={[styles.button, isGrid && styles.gridButton, { paddingVertical: cardPadding * 0.7 }]}
        >
          {picture}
          <ChildText variant="label" numberOfLines={1} adjustsFontSizeToFit>
            {t(`today.navigation.${routeName}`)}
          </ChildText>
        </ChildButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  grid: { flexGrow: 1, flexWrap: "wrap", alignContent: "stretch" },
  button: { ...childCardStyle, flexGrow: 1, flexBasis: 0, alignItems: "center", justifyContent: "center", gap: 1 },
  gridButton: { flexBasis: "40%" },
});

import { MoodFace } from "@two-skies/artwork";
import type { Mood } from "@two-skies/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** The face that the child picked. Until then it shows three, so that the button suggests no answer. */
export function MoodPicture({ mood, size }: { mood: Mood | undefined; size: number }): ReactNode {
  if (mood) {
    return (
      <View testID={`today-mood-${mood}`}>
        <MoodFace mood={mood} size={size} />
      </View>
    );
  }

  const faceSize = size * 0.58;
  return (
    <View style={{ width: size * 1.16, height: size }}>
      <View style={styles.lowerFaces}>
        <MoodFace mood="sad" size={faceSize} />
        <MoodFace mood="great" size={faceSize} />
      </View>
      <View style={styles.upperFace}>
        <MoodFace mood="happy" size={faceSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lowerFaces: { position: "absolute", bottom: 0, flexDirection: "row" },
  upperFace: { alignSelf: "center" },
});

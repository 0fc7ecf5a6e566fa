import { useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useTodayMetrics } from "./useTodayMetrics";

const CARD_SHADOW_HEIGHT = 4;

/** Cards that scroll when they lack height. A card that is cut off keeps round corners. */
export function CardColumn({ children }: { children: ReactNode }): ReactNode {
  const { gap } = useTodayMetrics();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
      persistentScrollbar
      tabIndex={0}
      style={styles.viewport}
      contentContainerStyle={[styles.content, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { marginBottom: -CARD_SHADOW_HEIGHT, borderRadius: 16 },
  content: { flexGrow: 1, paddingBottom: CARD_SHADOW_HEIGHT },
});

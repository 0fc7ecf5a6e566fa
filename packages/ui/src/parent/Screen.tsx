import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { use, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { parentColors, parentColumnStyle, spacing } from "../theme";
import { LockContext } from "./LockContext";

export type ScreenProps = {
  header?: ReactNode;
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a list. It then also pads itself. */
  isScrollable?: boolean;
  children: ReactNode;
};

/** The navy frame of every parent screen. */
export function Screen({ header, footer, isScrollable = true, children }: ScreenProps): ReactNode {
  const { isLocked } = use(LockContext);
  return (
    <LinearGradient
      colors={[parentColors.background, parentColors.backgroundEnd]}
      style={[styles.fill, isLocked && styles.locked]}
    >
      <StatusBar style="light" />
      <SafeAreaView style={styles.fill}>
        {/* Android draws edge to edge and does not resize the window for the keyboard, so it needs the padding too. */}
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {header && <View style={styles.header}>{header}</View>}
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, parentColumnStyle]}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </KeyboardAvoidingView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A control that is only transparent or covered can still be reached with a hardware keyboard.
  locked: { display: "none" },
  header: { ...parentColumnStyle, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  content: { ...parentColumnStyle, flexGrow: 1, gap: spacing.md, padding: spacing.md, paddingTop: spacing.sm },
  footer: {
    ...parentColumnStyle,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 12,
  },
});

import { useEffect, type ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../parent/IconButton";
import { ParentText } from "../parent/ParentText";
import { parentColors, parentColumnStyle, radius, spacing } from "../theme";
import { SheetLayer } from "./SheetLayer";

type Props = {
  title: string;
  closeLabel: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** Open while it is mounted. It ignores the second tap of a double tap that opened or uncovered it. */
export function BottomSheet({ title, closeLabel, onClose, footer, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(80);
  useEffect(() => {
    Keyboard.dismiss();
    offsetY.set(withTiming(0, { duration: 180 }));
  }, [offsetY]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return (
    <SheetLayer label={title} onClose={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.backdrop} />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the sheet already pads.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.md }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + 12 }, animatedStyle]}
        >
          <View style={styles.header}>
            <ParentText variant="title" role="heading" style={styles.title}>
              {title}
            </ParentText>
            <IconButton label={closeLabel} icon="close" tone="muted" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </SheetLayer>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: 0, backgroundColor: parentColors.backdrop },
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    ...parentColumnStyle,
    flexShrink: 1,
    borderTopLeftRadius: radius.child,
    borderTopRightRadius: radius.child,
    backgroundColor: parentColors.background,
    boxShadow: `0px 0px 0px 1px ${parentColors.divider}`,
  },
  header: { flexDirection: "row", alignItems: "center", padding: spacing.sm, paddingLeft: spacing.md },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});

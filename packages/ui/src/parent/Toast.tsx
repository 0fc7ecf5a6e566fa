import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { parentColors, parentColumnStyle, radius, spacing } from "../theme";
import { Banner } from "./Banner";
import { FLOATING_BUTTON_INSET } from "./FloatingAddButton";

const TOAST_DURATION_MS = 3000;

type Toast = { message: string };

const ToastContext = createContext<(toast: Toast) => void>(() => {});

/** Returns a function that shows a short confirmation, such as "Event saved". */
export function useToast(): (message: string) => void {
  const setToast = use(ToastContext);
  return (message) => setToast({ message });
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.toast, { bottom: insets.bottom + FLOATING_BUTTON_INSET }]}>
          <View style={styles.shadow}>
            <Banner tone="success" message={toast.message} />
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: { ...parentColumnStyle, position: "absolute", paddingHorizontal: spacing.xl, pointerEvents: "none" },
  shadow: { borderRadius: radius.parent, boxShadow: `0px 4px 20px ${parentColors.backdrop}` },
});

import { Banner, parentColors, parentColumnStyle, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useAppSelector } from "@/store/hooks";
import { selectWriteError } from "./storageSlice";

/** Stands under every screen, where it covers no control, until a write succeeds. */
export function WriteErrorBanner(): ReactNode {
  const { t } = useTranslation();
  const writeError = useAppSelector(selectWriteError);
  if (!writeError) return null;

  return (
    <SafeAreaView edges={["bottom"]} style={styles.bar}>
      <View style={parentColumnStyle}>
        <Banner tone="danger" message={t(`common.writeError.${writeError}`)} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ bar: { padding: spacing.sm, backgroundColor: parentColors.background } });

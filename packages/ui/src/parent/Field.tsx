import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../useAnnouncement";
import { ParentText } from "./ParentText";

export type FieldProps = { label: string; hint?: string; error?: string };

/** A label above a control, and its hint or error below it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <ParentText variant="label" tone="muted">
        {label}
      </ParentText>
      {children}
      {error !== undefined && (
        <ParentText variant="label" tone="danger" role="alert">
          {error}
        </ParentText>
      )}
      {error === undefined && hint !== undefined && (
        <ParentText variant="caption" tone="muted">
          {hint}
        </ParentText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

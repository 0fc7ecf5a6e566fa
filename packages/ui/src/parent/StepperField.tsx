import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../useAnnouncement";
import { Field, type FieldProps } from "./Field";
import { IconButton } from "./IconButton";
import { inputStyles } from "./inputStyles";
import { ParentText } from "./ParentText";

export type StepperFieldProps = FieldProps & {
  value: number;
  valueText: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
  decreaseLabel: string;
  increaseLabel: string;
};

export function StepperField({
  value,
  valueText,
  min,
  max,
  onChange,
  decreaseLabel,
  increaseLabel,
  ...fieldProps
}: StepperFieldProps): ReactNode {
  const [hasChanged, setHasChanged] = useState(false);
  // iOS ignores `aria-live`.
  useAnnouncement(hasChanged ? valueText : undefined);

  function changeValue(nextValue: number): void {
    setHasChanged(true);
    onChange(nextValue);
  }

  return (
    <Field {...fieldProps}>
      <View style={[inputStyles.frame, styles.frame]}>
        <IconButton
          label={decreaseLabel}
          icon="remove"
          tone="primary"
          isDisabled={value <= min}
          onPress={() => changeValue(value - 1)}
        />
        <ParentText variant="bodyBold" isCentered style={styles.value}>
          {valueText}
        </ParentText>
        <IconButton
          label={increaseLabel}
          icon="add"
          tone="primary"
          isDisabled={value >= max}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ frame: { paddingHorizontal: 0, gap: 0 }, value: { flex: 1 } });

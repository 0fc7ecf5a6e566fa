import {
  Field,
  OptionGrid,
  ParentText,
  PickerButton,
  spacing,
  useFontScale,
  type ChoiceOption,
  type FieldProps,
} from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Sheet } from "./Sheet";

type Props<Value> = FieldProps & {
  options: ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The columns of the sheet at the default text size. */
  columnCount?: number;
};

/** One line in a form, whose options open in a sheet. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  columnCount = 1,
  ...fieldProps
}: Props<Value>): ReactNode {
  const fontScale = useFontScale();
  const [isOpen, setIsOpen] = useState(false);
  const { label } = fieldProps;
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    if (selectedValue !== value) onChange(selectedValue);
  }

  return (
    <Field {...fieldProps}>
      <PickerButton
        isInvalid={fieldProps.error !== undefined}
        icon="chevron-down"
        label={label}
        leading={selectedOption?.leading}
        valueText={selectedOption?.label ?? ""}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <OptionGrid
            label={label}
            role="radio"
            columnCount={Math.max(Math.round(columnCount / fontScale), 1)}
            options={options.map((option) => ({ ...option, content: <OptionContent option={option} /> }))}
            checkedValues={[value]}
            onPressOption={selectValue}
          />
        </Sheet>
      )}
    </Field>
  );
}

function OptionContent({ option }: { option: ChoiceOption<unknown> }): ReactNode {
  return (
    <View style={styles.content}>
      {option.leading}
      <ParentText variant="bodyBold" isCentered style={styles.label}>
        {option.label}
      </ParentText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.sm, padding: 2 },
  label: { flexShrink: 1 },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../theme";
import { Choice, type ChoiceOption } from "./Choice";
import { Field, type FieldProps } from "./Field";

type Props<Value, Selection> = FieldProps & {
  options: ChoiceOption<Value>[];
  value: Selection;
  onChange: (value: Selection) => void;
};

export function ChoiceField<Value>({ options, value, onChange, ...fieldProps }: Props<Value, Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.options}>
        {options.map((option) => (
          <Choice
            key={String(option.value)}
            role="radio"
            option={option}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

/** `onChange` receives the checked values in the order of `options`. */
export function MultiChoiceField<Value>({ options, value, onChange, ...fieldProps }: Props<Value, Value[]>): ReactNode {
  function toggleValue(toggledValue: Value): void {
    const allValues = options.map((option) => option.value);
    onChange(
      allValues.filter((candidate) =>
        candidate === toggledValue ? !value.includes(candidate) : value.includes(candidate),
      ),
    );
  }

  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} style={styles.options}>
        {options.map((option) => (
          <Choice
            key={String(option.value)}
            role="checkbox"
            option={option}
            isChecked={value.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm } });

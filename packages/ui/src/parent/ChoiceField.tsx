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

export function ChoiceField<Value>({ value, onChange, ...groupProps }: Props<Value, Value>): ReactNode {
  return <ChoiceGroup {...groupProps} role="radio" checkedValues={[value]} onPressOption={onChange} />;
}

/** `onChange` receives the checked values in the order of `options`. */
export function MultiChoiceField<Value>({ value, onChange, ...groupProps }: Props<Value, Value[]>): ReactNode {
  function toggleValue(toggledValue: Value): void {
    const checkedValues = value.includes(toggledValue)
      ? value.filter((other) => other !== toggledValue)
      : [...value, toggledValue];
    onChange(groupProps.options.map((option) => option.value).filter((candidate) => checkedValues.includes(candidate)));
  }

  return <ChoiceGroup {...groupProps} role="checkbox" checkedValues={value} onPressOption={toggleValue} />;
}

type GroupProps<Value> = FieldProps & {
  role: "radio" | "checkbox";
  options: ChoiceOption<Value>[];
  checkedValues: Value[];
  onPressOption: (value: Value) => void;
};

function ChoiceGroup<Value>({
  role,
  options,
  checkedValues,
  onPressOption,
  ...fieldProps
}: GroupProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <View role={role === "radio" ? "radiogroup" : "group"} aria-label={fieldProps.label} style={styles.options}>
        {options.map((option) => (
          <Choice
            key={String(option.value)}
            role={role}
            option={option}
            optionCount={options.length}
            isChecked={checkedValues.includes(option.value)}
            onPress={() => onPressOption(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm } });

import { Field, OptionGrid, type FieldProps } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

const WIDE_WINDOW_WIDTH = 600;

type Props<Value> = FieldProps & {
  /** `picture` is about 40 points square. Only the screen reader reads `label`. */
  options: { value: Value; label: string; picture: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A grid of drawings, of which one is chosen. */
export function IconChoiceField<Value>({ options, value, onChange, ...fieldProps }: Props<Value>): ReactNode {
  const { width } = useWindowDimensions();
  const rowCount = width < WIDE_WINDOW_WIDTH ? 4 : 2;
  return (
    <Field {...fieldProps}>
      <OptionGrid
        label={fieldProps.label}
        role="radio"
        columnCount={Math.ceil(options.length / rowCount)}
        options={options.map((option) => ({ ...option, content: option.picture }))}
        checkedValues={[value]}
        onPressOption={onChange}
      />
    </Field>
  );
}

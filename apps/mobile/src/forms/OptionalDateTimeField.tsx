import { Field, PickerButton, type FieldProps } from "@two-skies/ui";
import type { ReactNode } from "react";
import type { DateTimeInputProps } from "@/services/DateTimeInputProps";
import { DateTimeField } from "./DateTimeField";

type Props = FieldProps & {
  mode: DateTimeInputProps["mode"];
  value: string | undefined;
  /** What the absence of a value means, such as "All day". */
  emptyText: string;
  /** The value that a tap on the empty field sets. */
  defaultValue: string;
  onChange: (value: string | undefined) => void;
};

export function OptionalDateTimeField({
  mode,
  value,
  emptyText,
  defaultValue,
  onChange,
  ...fieldProps
}: Props): ReactNode {
  if (value !== undefined) {
    return (
      <DateTimeField
        {...fieldProps}
        mode={mode}
        value={value}
        onChange={onChange}
        onClear={() => onChange(undefined)}
      />
    );
  }
  return (
    <Field {...fieldProps}>
      <PickerButton icon="add" label={fieldProps.label} valueText={emptyText} onPress={() => onChange(defaultValue)} />
    </Field>
  );
}

import { Field, Icon, parentColors, ParentPressable, PickerButton, touchTarget, type FieldProps } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDateFormatter } from "@/locale/useDateFormatter";
import type { DateTimeInputProps } from "@/services/DateTimeInputProps";
import { useServices } from "@/services/ServicesContext";

type Props = FieldProps & Omit<DateTimeInputProps, "valueText"> & { onClear?: () => void };

export function DateTimeField({ mode, value, onChange, onClear, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const { formatDateInContext, formatTime } = useDateFormatter();
  const { label } = fieldProps;
  const valueText = mode === "date" ? formatDateInContext(value, "short") : formatTime(value);

  return (
    <Field {...fieldProps}>
      <View>
        <DateTimeInput mode={mode} label={label} value={value} valueText={valueText} onChange={onChange} />
        {onClear && (
          <ParentPressable label={t("common.form.clearValue", { label })} onPress={onClear} style={styles.clearButton}>
            <View style={styles.clearIcon}>
              <Icon name="close-circle" color={parentColors.muted} />
            </View>
          </ParentPressable>
        )}
      </View>
    </Field>
  );
}

type OptionalProps = FieldProps & {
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
}: OptionalProps): ReactNode {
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
      <PickerButton label={fieldProps.label} valueText={emptyText} onPress={() => onChange(defaultValue)} />
    </Field>
  );
}

const styles = StyleSheet.create({
  // The button covers the picker's chevron, because half of a small phone has no room for both beside the value.
  clearButton: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: touchTarget.parent,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: 9,
  },
  clearIcon: { backgroundColor: parentColors.surface },
});

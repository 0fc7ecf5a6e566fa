import { clampDate, isSameYear, LIMITS, type IsoDate } from "@two-skies/core";
import { Field, Icon, parentColors, ParentPressable, touchTarget, type FieldProps } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { selectToday } from "@/clock/clockSlice";
import { useDateFormatter } from "@/locale/useDateFormatter";
import type { DateTimeInputProps } from "@/services/DateTimeInputProps";
import { useServices } from "@/services/ServicesContext";
import { useAppSelector } from "@/store/hooks";

type Props = FieldProps & Omit<DateTimeInputProps, "valueText" | "isInvalid"> & { onClear?: () => void };

export function DateTimeField({ mode, value, onChange, onClear, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const { formatDate, formatTime } = useDateFormatter();
  const today = useAppSelector(selectToday);
  const { label } = fieldProps;
  // Half of a phone's width holds the weekday or the year, and not both.
  const dateStyle = isSameYear(value, today) ? "short" : "monthDayWithYear";
  const inputProps =
    mode === "date"
      ? {
          valueText: formatDate(value, dateStyle),
          onChange: (date: IsoDate) => onChange(clampDate(date, LIMITS.dates)),
        }
      : { valueText: formatTime(value), onChange };

  return (
    <Field {...fieldProps}>
      <View>
        <DateTimeInput
          mode={mode}
          label={label}
          value={value}
          isInvalid={fieldProps.error !== undefined}
          {...inputProps}
        />
        {onClear && (
          <ParentPressable label={t("common.form.clearValue", { label })} onPress={onClear} style={styles.clearButton}>
            <Icon name="close-circle" color={parentColors.muted} />
          </ParentPressable>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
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
});

import { ISO_WEEKDAYS, type IsoWeekday } from "@two-skies/core";
import { ChoiceField, getOptionStyle, ParentPressable, ParentText, touchTarget, useIsLargeText } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useWeekdayOptions } from "./useWeekdayOptions";
import { WeekGridField } from "./WeekGridField";

type Props = { label: string; value: IsoWeekday; onChange: (weekday: IsoWeekday) => void };

/** Monday to Sunday in one row, which is too narrow for the options of a `ChoiceField` and for large text. */
export function WeekdayField({ label, value, onChange }: Props): ReactNode {
  const options = useWeekdayOptions(ISO_WEEKDAYS);
  const isLargeText = useIsLargeText();

  // A new weekday also resets the week that it belongs to, which a second press must not do.
  function selectWeekday(weekday: IsoWeekday): void {
    if (weekday !== value) onChange(weekday);
  }

  if (isLargeText) return <ChoiceField label={label} options={options} value={value} onChange={selectWeekday} />;

  return (
    <WeekGridField label={label} role="radiogroup">
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <ParentPressable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isChecked}
            onPress={() => selectWeekday(option.value)}
          >
            <View style={[styles.weekday, getOptionStyle(isChecked)]}>
              <ParentText variant="label" tone={isChecked ? "text" : "muted"} isCentered>
                {option.shortLabel}
              </ParentText>
            </View>
          </ParentPressable>
        );
      })}
    </WeekGridField>
  );
}

const styles = StyleSheet.create({ weekday: { minHeight: touchTarget.parent, justifyContent: "center", margin: 2 } });

import { ISO_WEEKDAYS, type IsoWeekday } from "@two-skies/core";
import { getOptionStyle, ParentPressable, ParentText, touchTarget } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useWeekdayOptions } from "./useWeekdayOptions";
import { WeekGridField } from "./WeekGridField";

type Props = { label: string; value: IsoWeekday; onChange: (weekday: IsoWeekday) => void };

/** Monday to Sunday in one row, which is too narrow for the options of a `ChoiceField`. */
export function WeekdayField({ label, value, onChange }: Props): ReactNode {
  const options = useWeekdayOptions(ISO_WEEKDAYS);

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
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.weekday, getOptionStyle(isChecked)]}>
              <ParentText variant="label" tone={isChecked ? "text" : "muted"} isCentered maxFontSizeMultiplier={1.2}>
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

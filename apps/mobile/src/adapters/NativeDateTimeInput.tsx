import DateTimePicker, { DateTimePickerAndroid, type AndroidNativeProps } from "@react-native-community/datetimepicker";
import { toEpochMs, toLocalDateTime } from "@two-skies/core";
import { Button, parentColors, PickerButton } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { selectTimeZone } from "@/clock/clockSlice";
import { Sheet } from "@/forms/Sheet";
import { selectDeviceLocale, selectFirstDayOfWeek, selectLanguageTag } from "@/locale/localeSelectors";
import type { DateTimeInputProps } from "@/services/DateTimeInputProps";
import { useAppSelector } from "@/store/hooks";

// The picker takes an instant, so the half that is not being picked is fixed, away from daylight-saving changes.
const REFERENCE_DATE_TIME = { date: "2027-01-15", time: "12:00" };

export function NativeDateTimeInput({
  mode,
  label,
  value,
  valueText,
  isInvalid,
  onChange,
}: DateTimeInputProps): ReactNode {
  const { t } = useTranslation();
  const timeZone = useAppSelector(selectTimeZone);
  const languageTag = useAppSelector(selectLanguageTag);
  const firstDayOfWeek = useAppSelector(selectFirstDayOfWeek);
  const { uses24HourClock } = useAppSelector(selectDeviceLocale);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const pickerProps = {
    mode,
    timeZoneName: timeZone,
    value: new Date(toEpochMs({ ...REFERENCE_DATE_TIME, [mode]: value }, timeZone)),
    onValueChange: (_event: unknown, picked: Date) => onChange(toLocalDateTime(picked.getTime(), timeZone)[mode]),
  };

  function openPicker(): void {
    if (Platform.OS !== "android") return setIsSheetOpen(true);
    DateTimePickerAndroid.open({
      ...pickerProps,
      is24Hour: uses24HourClock ?? undefined,
      firstDayOfWeek: (firstDayOfWeek % 7) as AndroidNativeProps["firstDayOfWeek"],
    });
  }

  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <PickerButton label={label} valueText={valueText} isInvalid={isInvalid} onPress={openPicker} />
      {isSheetOpen && (
        <Sheet title={label} onClose={closeSheet} footer={<Button label={t("common.done")} onPress={closeSheet} />}>
          <DateTimePicker
            {...pickerProps}
            display={mode === "date" ? "inline" : "spinner"}
            locale={languageTag}
            themeVariant="dark"
            accentColor={parentColors.primary}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });

import { isoDateSchema, timeOfDaySchema } from "@two-skies/core";
import { PickerButton } from "@two-skies/ui";
import type { CSSProperties, ReactNode } from "react";
import type { DateTimeInputProps } from "@/services/DateTimeInputProps";

const SCHEMAS = { date: isoDateSchema.refine((date) => date >= "1900"), time: timeOfDaySchema };

/** The browser's own input, invisible above the button that a phone shows. */
export function BrowserDateTimeInput({
  mode,
  label,
  value,
  valueText,
  isInvalid,
  onChange,
}: DateTimeInputProps): ReactNode {
  return (
    <div style={{ position: "relative" }}>
      <div inert aria-hidden style={{ display: "grid" }}>
        <PickerButton label="" valueText={valueText} isInvalid={isInvalid} onPress={() => {}} />
      </div>
      <input
        type={mode}
        aria-label={label}
        value={value}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ target }) => SCHEMAS[mode].safeParse(target.value).success && onChange(target.value)}
        style={inputStyle}
      />
    </div>
  );
}

const inputStyle: CSSProperties = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
  boxSizing: "border-box",
  opacity: 0,
  cursor: "pointer",
  colorScheme: "dark",
};

export type DateTimeInputProps = {
  mode: "date" | "time";
  label: string;
  /** An `IsoDate` or a `TimeOfDay`, by `mode`. */
  value: string;
  /** `value` as the user reads it. */
  valueText: string;
  isInvalid?: boolean;
  onChange: (value: string) => void;
};

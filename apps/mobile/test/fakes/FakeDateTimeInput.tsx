import { TextInput } from "react-native";

/** Tests pick a value with `fillField(label, "2027-01-11")`. */
export function FakeDateTimeInput({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

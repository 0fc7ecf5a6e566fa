import { use, useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { MAX_FONT_SCALE } from "../fontScale";
import { fontFamilies, parentColors, touchTarget } from "../theme";
import { Field, type FieldProps } from "./Field";
import { inputStyles } from "./inputStyles";
import { LockContext } from "./LockContext";

type Props = FieldProps &
  Omit<TextInputProps, "onFocus" | "onBlur"> & {
    value: string;
    onChangeText: (text: string) => void;
    leading?: ReactNode;
    ref?: Ref<TextInput>;
  };

export function TextField({ label, hint, error, leading, onChangeText, style, ...inputProps }: Props): ReactNode {
  const { reportActivity } = use(LockContext);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[inputStyles.frame, isFocused && inputStyles.focused, error !== undefined && inputStyles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={parentColors.muted}
          selectionColor={parentColors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onChangeText={(text) => {
            reportActivity();
            onChangeText(text);
          }}
          style={[styles.input, style]}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget.parent,
    color: parentColors.text,
    fontFamily: fontFamilies.parent,
    fontSize: 17,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});

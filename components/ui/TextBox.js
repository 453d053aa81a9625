import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import { corner, palette, sizes, space } from "../../theme/index.js";
import { useTextStyle } from "./AppText.js";

/** For words, pass `defaultValue`: `value` and `maxLength` break East Asian composition on iOS. */
export default function TextBox({ label, invalid, style, onFocus, onBlur, ...props }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={palette.quiet}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={() => {
        setIsFocused(false);
        onBlur?.();
      }}
      style={[
        useTextStyle("input"),
        styles.box,
        style,
        invalid && styles.invalid,
        isFocused && (invalid ? styles.focusedInvalid : styles.focused),
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    // A line height pushes one-line text off centre on iOS.
    lineHeight: undefined,
    paddingHorizontal: space.base,
    paddingVertical: space.tight,
    borderWidth: 1.5,
    borderColor: palette.fieldBorder,
    borderRadius: corner.control,
    backgroundColor: palette.card,
    color: palette.ink,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  invalid: { borderColor: palette.danger },
  focused: { borderColor: palette.accent, outlineWidth: 1, outlineColor: palette.accent },
  focusedInvalid: { outlineWidth: 1, outlineColor: palette.danger },
});

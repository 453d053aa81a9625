import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { palette } from "../../theme/index.js";

// The browser's own input lies unseen over the button.
const COVER = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: "pointer",
};

export default function PickerButton({ label, mode, value, min, max, style, onPick, children }) {
  const [isFocused, setIsFocused] = useState(false);
  // Typing passes through values that are not valid yet, and React would undo them.
  const [typing, setTyping] = useState(null);

  function handleChange({ target }) {
    setTyping(target.value);
    if (target.value) onPick(target.value);
  }

  function handleBlur() {
    setIsFocused(false);
    setTyping(null);
  }

  return (
    <View style={[style, isFocused && styles.focused]}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={(isFocused ? typing : null) ?? value ?? ""}
        min={min}
        max={max}
        onChange={handleChange}
        onClick={({ target }) => target.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={COVER}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  focused: { outlineWidth: 2, outlineStyle: "solid", outlineColor: palette.accent },
});

import { Pressable, StyleSheet } from "react-native";

import { sizes } from "../../theme/index.js";

export default function Touchable({ role = "button", style, onPress, ...props }) {
  // react-native-web presses only buttons with the space bar.
  function handleKeyDown(event) {
    if (role === "button" || event.key !== " ") return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={onPress}
      onKeyDown={handleKeyDown}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  pressed: { opacity: 0.8, transform: [{ scale: 0.985 }] },
});

import { StyleSheet } from "react-native";

import { corner, palette, shadow } from "../../theme/index.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

export default function IconButton({ icon, label, tone = "ink", size, style, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, style]}>
      <Icon name={icon} tone={tone} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.round,
    backgroundColor: palette.card,
    boxShadow: shadow.card,
  },
});

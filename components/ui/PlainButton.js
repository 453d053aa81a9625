import { StyleSheet } from "react-native";

import { corner, palette, space } from "../../theme/index.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

export default function PlainButton({
  label,
  icon,
  tone = "accent",
  fill = "card",
  style,
  ...props
}) {
  return (
    <Touchable style={[styles.button, { backgroundColor: palette[fill] }, style]} {...props}>
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <AppText variant="action" tone={tone} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.tight,
    paddingHorizontal: space.snug,
    paddingVertical: space.hair,
    borderRadius: corner.medium,
  },
});

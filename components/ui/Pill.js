import { StyleSheet, View } from "react-native";

import { corner, palette, space } from "../../theme/index.js";
import AppText from "./AppText.js";

export default function Pill({ label, fill = "tint", tone = "accent" }) {
  return (
    <View style={[styles.pill, { backgroundColor: palette[fill] }]}>
      <AppText variant="caption" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: space.hair,
    borderRadius: corner.medium,
  },
});

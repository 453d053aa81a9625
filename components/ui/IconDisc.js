import { StyleSheet, View } from "react-native";

import { corner, palette, sizes } from "../../theme/index.js";
import Icon from "./Icon.js";

export default function IconDisc({ name, tone, size = sizes.disc, fill = "tint" }) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: palette[fill] }]}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: corner.round },
});

import { StyleSheet, View } from "react-native";

import { space } from "../../theme/index.js";

export default function ButtonGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: space.tight },
});

import { StyleSheet, View } from "react-native";

import { palette, space } from "../../theme/index.js";

export default function ScreenFooter({ children }) {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: space.tight,
    paddingHorizontal: space.gutter,
    paddingVertical: space.snug,
    borderTopWidth: 1,
    borderTopColor: palette.soft,
  },
});

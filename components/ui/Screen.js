import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, space } from "../../theme/index.js";

/** Keeps its content clear of the system bars and the keyboard. */
export default function Screen({ children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: "100%", maxWidth: sizes.page, alignSelf: "center" },
  fill: { flex: 1 },
});

/** The content style of whatever scrolls inside a Screen. */
export const scrollStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: space.gutter,
    paddingTop: space.tight,
    paddingBottom: space.wide,
  },
});

import { StyleSheet, View } from "react-native";

import { space } from "../../theme/index.js";
import AppText from "./AppText.js";

export default function Section({ title, footnote, children }) {
  return (
    <View style={styles.section}>
      {title && (
        <AppText variant="label" role="heading" aria-level={2} style={styles.inset}>
          {title}
        </AppText>
      )}
      {children}
      {footnote && (
        <AppText variant="secondary" tone="quiet" style={styles.inset}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.tight },
  inset: { paddingHorizontal: space.hair },
});

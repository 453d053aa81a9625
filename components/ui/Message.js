import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { announce } from "../../services/accessibility";
import { space } from "../../theme/index.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";

/** A line under a field. It is read out when it appears, unless `silent`. */
export default function Message({ text, isError, silent }) {
  useEffect(() => {
    if (!silent) announce(text);
  }, [text, silent]);

  const tone = isError ? "danger" : "quiet";
  return (
    <View role={silent ? undefined : isError ? "alert" : "status"} style={styles.message}>
      <Icon name={isError ? "alert-circle" : "information-circle-outline"} size={20} tone={tone} />
      <AppText variant="secondary" tone={tone}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: "row", gap: 6, paddingHorizontal: space.hair },
});

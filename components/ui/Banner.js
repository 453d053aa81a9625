import { StyleSheet, View } from "react-native";

import { palette, space } from "../../theme/index.js";
import AppText from "./AppText.js";
import ButtonGroup from "./ButtonGroup.js";
import Card from "./Card.js";
import IconDisc from "./IconDisc.js";
import { useIsCramped } from "./useIsCramped.js";

export default function Banner({ icon, tone, title, message, children }) {
  return (
    <Card role="alert" style={[styles.banner, useIsCramped() && styles.stacked]}>
      <IconDisc name={icon} tone={tone} fill="card" />
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="secondary">{message}</AppText>
        {children && <ButtonGroup>{children}</ButtonGroup>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", backgroundColor: palette.soft },
  stacked: { flexDirection: "column" },
  texts: { flexGrow: 1, flexShrink: 1, gap: space.tight },
});

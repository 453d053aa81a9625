import { StyleSheet, View } from "react-native";

import { sizes, space } from "../../theme/index.js";
import AppText from "./AppText.js";
import IconDisc from "./IconDisc.js";
import Touchable from "./Touchable.js";
import { useIsCramped } from "./useIsCramped.js";

/** A line of a RowGroup. `children` go at its end. */
export default function Row({ icon, title, details = [], tone, children, ...props }) {
  const isCramped = useIsCramped();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container accessible style={styles.row} {...props}>
      {icon && !isCramped && <IconDisc name={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="strong" tone={tone}>
          {title}
        </AppText>
        {details.map((detail, index) => (
          <AppText key={index} variant="secondary" tone="quiet">
            {detail}
          </AppText>
        ))}
      </View>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: space.snug,
    paddingHorizontal: space.base,
    paddingVertical: space.snug,
  },
  texts: { flex: 1 },
});

import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { palette } from "../../theme/index.js";
import Card from "./Card.js";

export default function RowGroup({ children, ...props }) {
  return (
    <Card style={styles.group} {...props}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0 },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.line },
});

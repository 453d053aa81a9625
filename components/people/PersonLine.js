import { StyleSheet, View } from "react-native";

import { space } from "../../theme/index.js";
import AppText from "../ui/AppText.js";
import { useIsCramped } from "../ui/useIsCramped.js";
import Avatar from "./Avatar.js";

/** Avatar, name and a second line, with `children` at the end, or below when text is large. */
export default function PersonLine({ person, detail, children }) {
  const isCramped = useIsCramped();
  return (
    <View style={[styles.line, isCramped && styles.stacked]}>
      <Avatar name={person.name} photoPath={person.photoPath} />
      <View style={[styles.texts, isCramped && styles.fullWidth]}>
        <AppText variant="label">{person.name}</AppText>
        <AppText variant="action" tone="quiet">
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, flexShrink: 1, flexDirection: "row", alignItems: "center", gap: space.snug },
  stacked: { flexWrap: "wrap", rowGap: space.tight },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 2 },
  fullWidth: { flexBasis: "auto" },
});

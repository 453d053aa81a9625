import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spokenAge } from "../../i18n/phrases.js";
import { palette, space } from "../../theme/index.js";
import AppText from "../ui/AppText.js";
import Card from "../ui/Card.js";
import { useIsCramped } from "../ui/useIsCramped.js";

export default function AgeCard({ age }) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  return (
    <Card
      accessible
      role="group"
      aria-label={spokenAge(t, age)}
      style={!isCramped && styles.columns}
    >
      {Object.entries(age).map(([unit, count], index) => (
        <View
          key={unit}
          style={isCramped ? styles.line : [styles.column, index > 0 && styles.divided]}
        >
          <AppText variant="hero">{count}</AppText>
          <AppText variant="secondary" tone="quiet">
            {t(`age.${unit}`, { count })}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: 0, paddingHorizontal: 0 },
  column: { flex: 1, alignItems: "center" },
  divided: { borderLeftWidth: 1, borderLeftColor: palette.line },
  line: { flexDirection: "row", alignItems: "baseline", gap: space.tight },
});

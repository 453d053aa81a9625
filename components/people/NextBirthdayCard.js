import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { countdownText } from "../../i18n/phrases.js";
import { selectFormats } from "../../store/selectors.js";
import { space } from "../../theme/index.js";
import AppText from "../ui/AppText.js";
import Card from "../ui/Card.js";
import IconDisc from "../ui/IconDisc.js";
import { useIsCramped } from "../ui/useIsCramped.js";

export default function NextBirthdayCard({ birthday: { date, daysLeft, turning } }) {
  const { t } = useTranslation();
  const formats = useSelector(selectFormats);
  const isBornToday = turning === 0 && daysLeft === 0;
  return (
    <Card accessible style={styles.card}>
      {!useIsCramped() && <IconDisc name="gift" size={76} tone="decoration" />}
      <View style={styles.texts}>
        <AppText variant="caption" tone="accent">
          {t("person.nextBirthday")}
        </AppText>
        <AppText variant="hero">{countdownText(t, daysLeft)}</AppText>
        <AppText variant="secondary" tone="quiet">
          {formats.dateWithWeekday(date)}
        </AppText>
        <AppText variant="strong">
          {isBornToday ? t("person.bornToday") : t("person.turns", { count: turning })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: space.base },
  texts: { flex: 1, gap: 2 },
});

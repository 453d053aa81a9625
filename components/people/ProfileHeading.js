import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { selectFormats } from "../../store/selectors.js";
import { space } from "../../theme/index.js";
import AppText from "../ui/AppText.js";
import Pill from "../ui/Pill.js";
import { useIsCramped } from "../ui/useIsCramped.js";
import Avatar from "./Avatar.js";

// Beside the photo, a word this long would be broken in two.
const LONG_WORD = /\S{11}/;

export default function ProfileHeading({ person, age }) {
  const { t } = useTranslation();
  const formats = useSelector(selectFormats);
  const isStacked = useIsCramped() || LONG_WORD.test(person.name);
  return (
    <View style={[styles.heading, isStacked && styles.stacked]}>
      <Avatar name={person.name} photoPath={person.photoPath} large />
      <View style={styles.texts}>
        <AppText variant="hero" role="heading">
          {person.name}
        </AppText>
        <AppText variant="secondary" tone="quiet">
          {t("person.born", { date: formats.date(person.birthDate) })}
        </AppText>
        {/* The age card below says the same in full words. */}
        <View aria-hidden style={styles.chip}>
          <Pill label={t("age.short", age)} fill="soft" tone="ink" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: space.gutter },
  stacked: { flexDirection: "column", alignItems: "stretch", gap: space.snug },
  texts: { flexShrink: 1, gap: space.hair },
  chip: { alignItems: "flex-start", marginTop: space.hair },
});

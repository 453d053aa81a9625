import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { selectSortMode } from "../../store/selectors.js";
import { sizes, space } from "../../theme/index.js";
import AppText from "../ui/AppText.js";
import IconButton from "../ui/IconButton.js";
import SearchBox from "./SearchBox.js";

export default function ListHeader({ hasPeople, onEdit, onSort, onSettings }) {
  const { t } = useTranslation();
  const sortMode = useSelector(selectSortMode);
  return (
    <View style={styles.header}>
      <View style={[styles.line, styles.top]}>
        <AppText variant="display" role="heading" style={styles.title}>
          {t("system.appName")}
        </AppText>
        <View style={styles.line}>
          {hasPeople && (
            <IconButton icon="create-outline" label={t("action.edit")} onPress={onEdit} />
          )}
          <IconButton icon="settings-outline" label={t("settings.title")} onPress={onSettings} />
        </View>
      </View>
      {hasPeople && (
        <View style={styles.line}>
          <SearchBox />
          <IconButton
            icon="swap-vertical"
            label={t("sort.button", { mode: t(`sort.${sortMode}`) })}
            onPress={onSort}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.tight, paddingHorizontal: space.gutter, paddingVertical: space.tight },
  line: { flexDirection: "row", alignItems: "center", gap: space.tight },
  top: {
    minHeight: sizes.header,
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "flex-end",
  },
  title: { flexGrow: 1 },
});

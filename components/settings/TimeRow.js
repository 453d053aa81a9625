import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { selectFormats } from "../../store/selectors.js";
import { corner } from "../../theme/index.js";
import PickerButton from "../pickers/PickerButton";
import LinkRow from "../ui/LinkRow.js";

export default function TimeRow({ value, onChange }) {
  const { t } = useTranslation();
  const shown = useSelector(selectFormats).time(value);
  const title = t("settings.time");
  return (
    <PickerButton
      mode="time"
      label={title}
      spokenValue={shown}
      value={value}
      onPick={onChange}
      style={styles.row}
    >
      <LinkRow aria-hidden icon="time-outline" title={title} details={[shown]} />
    </PickerButton>
  );
}

const styles = StyleSheet.create({ row: { borderRadius: corner.small } });

import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { EARLIEST_BIRTH_DATE } from "../../domain/birthDate.js";
import { entryFor, typeIntoBox } from "../../domain/dateEntry.js";
import { watchScreenReader } from "../../services/accessibility";
import { selectFormats } from "../../store/selectors.js";
import { corner, palette, sizes, space } from "../../theme/index.js";
import { useTextScale } from "../../theme/textScale";
import PickerButton from "../pickers/PickerButton";
import AppText from "../ui/AppText.js";
import Icon from "../ui/Icon.js";
import TextBox from "../ui/TextBox.js";

// react-native-web selects after a timeout, by when a fast typist's next digit is in the box.
const SELECT_ON_FOCUS = Platform.select({
  web: { onFocus: ({ target }) => target.select() },
  default: { selectTextOnFocus: true },
});
const BOX_WIDTHS = { day: 58, month: 58, year: 76 };

/** `ref.focus(box)` focuses that box, or the first. */
export default function DateBoxes({
  ref,
  entry,
  date,
  latest,
  invalidBox,
  onChange,
  onLeave,
  onSubmit,
}) {
  const { t } = useTranslation();
  const { dateStyle } = useSelector(selectFormats);
  const { order } = dateStyle;
  const textScale = useTextScale();
  const inputs = useRef({});
  const [hasScreenReader, setHasScreenReader] = useState(false);
  useEffect(() => watchScreenReader(setHasScreenReader), []);

  const focus = (box = order[0]) => inputs.current[box].focus();
  useImperativeHandle(ref, () => ({ focus }));

  function handleText(box, text) {
    const next = typeIntoBox(entry, box, text, dateStyle);
    onChange(next);
    // Focus that jumps would cut off what a screen reader is saying.
    if (next.run && next.run.cursor !== box && !hasScreenReader) focus(next.run.cursor);
  }

  function handleKey(index, event) {
    if (event.nativeEvent.key !== "Backspace" || index === 0 || entry.parts[order[index]]) return;
    // In a browser, the same key press would go on to delete from the box it moves to.
    event.preventDefault?.();
    focus(order[index - 1]);
  }

  return (
    <View role="group" aria-label={t("form.birthDate")} style={styles.boxes}>
      {order.map((box, index) => {
        const isLast = index === order.length - 1;
        const width = BOX_WIDTHS[box];
        return (
          <View key={box} style={[styles.box, { flexGrow: width, flexBasis: width * textScale }]}>
            <AppText aria-hidden variant="secondary" tone="quiet" centered>
              {t(`form.${box}`)}
            </AppText>
            <TextBox
              ref={(input) => void (inputs.current[box] = input)}
              label={t(`form.${box}`)}
              value={entry.parts[box]}
              invalid={box === invalidBox}
              inputMode="numeric"
              autoComplete="off"
              {...SELECT_ON_FOCUS}
              submitBehavior="submit"
              blurOnSubmit={false}
              onChangeText={(text) => handleText(box, text)}
              onKeyPress={(event) => handleKey(index, event)}
              onSubmitEditing={isLast ? onSubmit : () => focus(order[index + 1])}
              onBlur={isLast ? onLeave : undefined}
              style={styles.input}
            />
          </View>
        );
      })}
      <PickerButton
        mode="date"
        label={t("form.openPicker")}
        value={date}
        min={EARLIEST_BIRTH_DATE}
        max={latest}
        onPick={(picked) => onChange(entryFor(picked))}
        style={styles.picker}
      >
        <Icon name="calendar-outline" size={24} />
      </PickerButton>
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", gap: space.tight },
  box: { gap: space.hair },
  input: { width: "100%", paddingHorizontal: space.hair, textAlign: "center" },
  picker: {
    width: sizes.field,
    height: sizes.field,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.control,
    backgroundColor: palette.soft,
  },
});

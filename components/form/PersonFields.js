import { useImperativeHandle, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Message from "../ui/Message.js";
import RowGroup from "../ui/RowGroup.js";
import Section from "../ui/Section.js";
import SwitchRow from "../ui/SwitchRow.js";
import TextBox from "../ui/TextBox.js";
import DateBoxes from "./DateBoxes.js";
import DatePreview from "./DatePreview.js";
import FieldError from "./FieldError.js";
import PhotoField from "./PhotoField.js";

/** `ref.focus(field, box)` moves to a field that has an error. */
export default function PersonFields({ ref, form, onSubmit }) {
  const { t } = useTranslation();
  const { draft, fields, errors, namesake } = form;
  // The text boxes own their text from here on, so nothing disturbs a character being composed.
  const [opening] = useState({ ...draft, birthDate: fields.birthDate });
  const name = useRef(null);
  const birthDate = useRef(null);
  const notes = useRef(null);
  useImperativeHandle(ref, () => ({
    focus: (field, box) => ({ name, birthDate, notes })[field].current.focus(box),
  }));

  return (
    <>
      <Section title={t("form.name")}>
        <TextBox
          ref={name}
          label={t("form.name")}
          defaultValue={opening.name}
          invalid={Boolean(errors.name)}
          autoFocus
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          onChangeText={(text) => form.change("name", text)}
          onSubmitEditing={() => birthDate.current.focus()}
        />
        <FieldError error={errors.name} />
      </Section>

      <Section title={t("form.birthDate")}>
        <DateBoxes
          ref={birthDate}
          entry={draft.dateEntry}
          date={fields.birthDate}
          latest={form.latest}
          invalidBox={errors.birthDate?.box}
          onChange={(entry) => form.change("dateEntry", entry)}
          onLeave={form.finishDate}
          onSubmit={onSubmit}
        />
        <FieldError error={errors.birthDate} silent={Boolean(errors.name)} />
        {fields.birthDate && (
          <DatePreview date={fields.birthDate} silent={fields.birthDate === opening.birthDate} />
        )}
        {namesake && (
          <Message text={t(namesake.deletedAt ? "form.deletedNamesake" : "form.namesake")} />
        )}
      </Section>

      <PhotoField name={errors.name ? "" : fields.name} photo={form.photo} />

      <Section title={t("form.notes")}>
        <TextBox
          ref={notes}
          label={t("form.notes")}
          defaultValue={opening.notes}
          invalid={Boolean(errors.notes)}
          multiline
          onChangeText={(text) => form.change("notes", text)}
          style={styles.notes}
        />
        <FieldError error={errors.notes} />
      </Section>

      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          title={t("reminders.title")}
          value={draft.remindersOn}
          onChange={(value) => form.change("remindersOn", value)}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  notes: { minHeight: 104, maxHeight: 200, paddingVertical: 14, textAlignVertical: "top" },
});

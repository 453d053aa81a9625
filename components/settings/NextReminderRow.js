import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { fireAtText } from "../../i18n/phrases.js";
import { selectPerson, selectFormats, selectNextReminder } from "../../store/selectors.js";
import Row from "../ui/Row.js";

export default function NextReminderRow() {
  const { t } = useTranslation();
  const formats = useSelector(selectFormats);
  const next = useSelector((state) => selectNextReminder(state));
  const person = useSelector((state) => selectPerson(state, next?.personId));
  const details = person
    ? [person.name, fireAtText(t, formats, next.fireAt)]
    : [t("reminders.none")];
  return <Row icon="alarm-outline" title={t("reminders.next")} details={details} />;
}

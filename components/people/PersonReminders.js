import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { fireAtText } from "../../i18n/phrases.js";
import { switchReminders } from "../../store/peopleActions.js";
import {
  selectFormats,
  selectIsBlocked,
  selectNextFireAt,
  selectSettings,
} from "../../store/selectors.js";
import Row from "../ui/Row.js";
import RowGroup from "../ui/RowGroup.js";
import SwitchRow from "../ui/SwitchRow.js";

export default function PersonReminders({ person }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const formats = useSelector(selectFormats);
  const { enabled } = useSelector(selectSettings);
  const isBlocked = useSelector(selectIsBlocked);
  const fireAt = useSelector((state) => selectNextFireAt(state, person));

  function status() {
    if (!person.remindersOn || !enabled) return t("reminders.off");
    if (isBlocked) return t("reminders.blocked");
    return fireAt ? fireAtText(t, formats, fireAt) : t("reminders.none");
  }

  return (
    <RowGroup>
      <SwitchRow
        icon="notifications-outline"
        title={t("reminders.title")}
        value={person.remindersOn}
        onChange={(remindersOn) => dispatch(switchReminders(person.id, remindersOn))}
      />
      <Row icon="alarm-outline" title={t("reminders.next")} details={[status()]} />
    </RowGroup>
  );
}

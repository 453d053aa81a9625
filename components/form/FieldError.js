import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectFormats } from "../../store/selectors.js";
import Message from "../ui/Message.js";

export function useErrorText() {
  const { t } = useTranslation();
  const formats = useSelector(selectFormats);
  return ({ cause, monthStart, ...values }) =>
    t(`error.${cause}`, {
      ...values,
      monthAndYear: monthStart && formats.monthAndYear(monthStart),
    });
}

export default function FieldError({ error, silent }) {
  const errorText = useErrorText();
  return error ? <Message isError silent={silent} text={errorText(error)} /> : null;
}

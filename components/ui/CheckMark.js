import Icon from "./Icon.js";

export default function CheckMark({ checked }) {
  return checked ? (
    <Icon name="checkmark-circle" size={26} />
  ) : (
    <Icon name="ellipse-outline" size={26} tone="fieldBorder" />
  );
}

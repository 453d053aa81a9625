import AppText from "./AppText.js";
import GradientButton from "./GradientButton.js";
import PlainButton from "./PlainButton.js";
import Sheet from "./Sheet.js";

export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText tone="quiet">{message}</AppText>
      <GradientButton label={confirmLabel} tone="danger" onPress={onConfirm} />
      <PlainButton label={cancelLabel} onPress={onClose} />
    </Sheet>
  );
}

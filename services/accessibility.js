import { AccessibilityInfo } from "react-native";

export const announce = (message) => AccessibilityInfo.announceForAccessibility(message);

export function watchScreenReader(callback) {
  AccessibilityInfo.isScreenReaderEnabled().then(callback);
  const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", callback);
  return () => subscription.remove();
}

import * as Haptics from "expo-haptics";

// A device with nothing to vibrate is no reason to fail a save.
export const confirmByTouch = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => {});

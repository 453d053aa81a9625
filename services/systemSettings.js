import { applicationId } from "expo-application";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { Linking, Platform } from "react-native";

const ANDROID_12 = 31;

const openAndroidPage = (action) =>
  startActivityAsync(action, { data: `package:${applicationId}` });

export const openNotificationSettings = () => Linking.openSettings();

/** The system switches that delay or stop reminders. Both came with Android 12. */
export const systemSwitches = () =>
  Platform.OS === "android" && Platform.Version >= ANDROID_12
    ? [
        {
          name: "exactAlarms",
          open: () => openAndroidPage(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM),
        },
        {
          name: "unusedApp",
          open: () => openAndroidPage(ActivityAction.APPLICATION_DETAILS_SETTINGS),
        },
      ]
    : [];

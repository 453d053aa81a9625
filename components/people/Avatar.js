import { StyleSheet, View } from "react-native";

import { initialsOf } from "../../domain/names.js";
import { corner, palette, shadow } from "../../theme/index.js";
import AppText from "../ui/AppText.js";
import { deferred } from "../ui/deferred.js";
import Icon from "../ui/Icon.js";

const Photo = deferred(async () => (await import("./Photo.js")).default);

/** The photo lies over the initials, so they show if its file is missing. */
export default function Avatar({ name, photoPath, newPhotoUri, large }) {
  const initials = initialsOf(name);
  return (
    <View aria-hidden style={[styles.avatar, large && styles.large]}>
      {initials ? (
        <AppText variant={large ? "largeInitials" : "initials"} tone="accent">
          {initials}
        </AppText>
      ) : (
        <Icon name="person" tone="decoration" />
      )}
      {Boolean(newPhotoUri ?? photoPath) && (
        <Photo key={newPhotoUri ?? photoPath} fileName={photoPath} uri={newPhotoUri} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 50,
    height: 50,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: corner.round,
    backgroundColor: palette.tint,
  },
  large: {
    width: 120,
    height: 120,
    borderWidth: 5,
    borderColor: palette.card,
    boxShadow: shadow.card,
    backgroundColor: palette.soft,
  },
});

import { Lora_700Bold } from "@expo-google-fonts/lora/700Bold";
import { PlusJakartaSans_500Medium } from "@expo-google-fonts/plus-jakarta-sans/500Medium";
import { PlusJakartaSans_600SemiBold } from "@expo-google-fonts/plus-jakarta-sans/600SemiBold";
import { PlusJakartaSans_700Bold } from "@expo-google-fonts/plus-jakarta-sans/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet } from "react-native";

import { typeScale } from "./index.js";
import { familyNamed, scalable } from "./textScale";

export const FONT_FILES = {
  ...Ionicons.font,
  "birthdays-serif": Lora_700Bold,
  "birthdays-medium": PlusJakartaSans_500Medium,
  "birthdays-semibold": PlusJakartaSans_600SemiBold,
  "birthdays-bold": PlusJakartaSans_700Bold,
};

const SYSTEM_WEIGHTS = { serif: "700", medium: "500", semibold: "600", bold: "700" };

const stylesWith = (faceFor) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(typeScale).map(([variant, [weight, size, lineHeight, maxScale]]) => [
        variant,
        {
          ...faceFor(weight),
          fontSize: scalable(size, maxScale),
          lineHeight: scalable(lineHeight, maxScale),
        },
      ]),
    ),
  );

const shipped = stylesWith((weight) => ({
  fontFamily: familyNamed(`birthdays-${weight}`),
  // Plus Jakarta Sans has narrow spaces, which run "6 y 10 m 5 d" together.
  letterSpacing: weight === "serif" ? -0.6 : 0.3,
}));
const system = stylesWith((weight) => ({ fontWeight: SYSTEM_WEIGHTS[weight] }));

// The shipped fonts have no Korean, Japanese or Chinese.
export const textStylesFor = (language) => (/^(ko|ja|zh)/.test(language) ? system : shipped);

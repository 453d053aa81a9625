import { useWindowDimensions } from "react-native";

// The phone scales text itself.
export const scalable = (size) => size;

export const familyNamed = (name) => name;

export const useTextScale = () => useWindowDimensions().fontScale;

// Text laid out before its font has loaded keeps the wrong one.
export const MUST_WAIT_FOR_FONTS = true;

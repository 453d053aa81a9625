import Ionicons from "@expo/vector-icons/Ionicons";

import { palette } from "../../theme/index.js";

export default function Icon({ name, size = 22, tone = "accent" }) {
  return <Ionicons aria-hidden name={name} size={size} color={palette[tone]} />;
}

import { Switch } from "react-native";

import { palette } from "../../theme/index.js";

const TRACK = { false: palette.fieldBorder, true: palette.accent };

export default function SwitchKnob({ value }) {
  return <Switch value={value} trackColor={TRACK} thumbColor={palette.card} />;
}

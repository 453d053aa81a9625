import { useTranslation } from "react-i18next";

import { countdownText } from "../../i18n/phrases.js";
import Pill from "../ui/Pill.js";

const SOON_DAYS = 14;

export default function CountdownPill({ daysLeft }) {
  const { t } = useTranslation();
  const label = countdownText(t, daysLeft);
  if (daysLeft === 0) return <Pill label={label} fill="accent" tone="onAccent" />;
  return <Pill label={label} tone={daysLeft <= SOON_DAYS ? "accent" : "quiet"} />;
}

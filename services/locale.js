import { getCalendars, getLocales } from "expo-localization";

import { chooseLocale } from "../i18n/chooseLocale.js";

export const readLocale = () => ({
  ...chooseLocale(getLocales().map(({ languageTag }) => languageTag)),
  uses24HourClock: getCalendars()[0].uses24hourClock,
});

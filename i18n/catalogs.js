// Each catalog is evaluated only when its language is used.
export const CATALOGS = {
  en: () => require("../locales/en.json"),
  ko: () => require("../locales/ko.json"),
  ja: () => require("../locales/ja.json"),
  "zh-Hans": () => require("../locales/zh-Hans.json"),
  "zh-Hant": () => require("../locales/zh-Hant.json"),
  es: () => require("../locales/es.json"),
  de: () => require("../locales/de.json"),
  fr: () => require("../locales/fr.json"),
};

// Hermes has no Intl.PluralRules.
import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { CATALOGS } from "./catalogs.js";

export const i18n = createInstance();

i18n
  .use({ type: "backend", read: (language, _namespace, done) => done(null, CATALOGS[language]()) })
  .use(initReactI18next)
  .init({
    lng: "en",
    fallbackLng: "en",
    load: "currentOnly",
    initAsync: false,
    // Nothing here is HTML, so names must come out as typed.
    interpolation: { escapeValue: false },
  });

export function switchLanguage(language) {
  if (i18n.language !== language) i18n.changeLanguage(language);
}

// Screen readers and the choice of Chinese or Japanese glyphs go by the page's language.
i18n.on("languageChanged", (language) => {
  globalThis.document?.documentElement.setAttribute("lang", language);
});

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { es } from './es';

const AREAS_BY_LANGUAGE = { en, es };
const DEFAULT_LANGUAGE = 'en';

/** An area's strings are under its name, as in `fuel.title`. The `errors` of all areas share `errors.<code>`. */
function createResource(areas) {
  const errors = Object.assign({}, ...Object.values(areas).map((area) => area.errors));
  return { translation: { ...areas, errors } };
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: createResource(en), es: createResource(es) },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** `preference` is a language code, or `system` for the first of the phone's languages that the app has. */
export function applyLanguage(preference) {
  const candidates = preference === 'system' ? getLocales().map((locale) => locale.languageCode) : [preference];
  return i18n.changeLanguage(candidates.find((code) => code in AREAS_BY_LANGUAGE) ?? DEFAULT_LANGUAGE);
}

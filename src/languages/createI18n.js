import {createInstance} from 'i18next';
import en from './en';
import ja from './ja';

const BUNDLES = {en, ja};
const FALLBACK_LANGUAGE = 'en';

/** `preference` is `'system'` or a language. `languageTag` is the phone's. */
export function resolveLanguage(preference, languageTag) {
  const language =
    preference === 'system' ? languageTag.slice(0, 2) : preference;
  return language in BUNDLES ? language : FALLBACK_LANGUAGE;
}

/**
 * Japanese strings have no plural suffix. Hermes lacks Intl.PluralRules, so
 * i18next asks for `_one` in any language and then takes the plain key.
 */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: {},
    initAsync: false,
    // React and the report escape text where they render it.
    interpolation: {escapeValue: false},
  });
  for (const [bundleLanguage, bundles] of Object.entries(BUNDLES)) {
    for (const bundle of bundles) {
      i18n.addResourceBundle(bundleLanguage, 'translation', bundle, true);
    }
  }
  return i18n;
}

import en from '../../src/languages/en';
import ja from '../../src/languages/ja';

const PLURAL_SUFFIX = /_(one|other)$/;

function flattenTexts(value, path) {
  return typeof value === 'string'
    ? [{path: path.join('.'), text: value}]
    : Object.entries(value).flatMap(([name, child]) =>
        flattenTexts(child, [...path, name]),
      );
}

function listTranslations(bundles) {
  return bundles
    .flatMap(bundle => flattenTexts(bundle, []))
    .map(entry => ({...entry, key: entry.path.replace(PLURAL_SUFFIX, '')}));
}

/** `[{path, key, text}]` by language. `key` is `path` without its plural suffix. */
export const TRANSLATIONS = {
  en: listTranslations(en),
  ja: listTranslations(ja),
};

export function listKeys(language) {
  return [...new Set(TRANSLATIONS[language].map(({key}) => key))].sort();
}

/** The first segments of all keys. */
export const NAMESPACES = [
  ...new Set(listKeys('en').map(key => key.split('.')[0])),
];

import {TRANSLATIONS, listKeys} from './translations';

const PLACEHOLDER = /{{.*?}}/g;
// Acronyms, units and names that Japanese also writes in Latin letters.
const LATIN_TERMS =
  /\b([A-Z]{2,}|mg|mL|Tankarte|Pro|Excel|English|App Store|Google Play)\b|No\./g;

function listPlaceholders(language, key) {
  const placeholders = TRANSLATIONS[language]
    .filter(entry => entry.key === key)
    .flatMap(({text}) => text.match(PLACEHOLDER) ?? [])
    // getStepValues gives a step's number in two notations.
    .map(name => name.replace('circledNumber', 'number'));
  return [...new Set(placeholders)].sort();
}

function mapPlaceholders(language) {
  return Object.fromEntries(
    listKeys(language).map(key => [key, listPlaceholders(language, key)]),
  );
}

function isEnglish(text) {
  const words = text.replace(PLACEHOLDER, '').replace(LATIN_TERMS, '');
  return /[a-z]{2}/i.test(words) && !/[ぁ-ヿ一-鿿]/.test(words);
}

test('both languages have the same keys', () => {
  expect(listKeys('ja')).toEqual(listKeys('en'));
});

test('each key has the same placeholders in both languages', () => {
  expect(mapPlaceholders('ja')).toEqual(mapPlaceholders('en'));
});

test.each(['en', 'ja'])('no %s key is defined in two files', language => {
  const paths = TRANSLATIONS[language].map(({path}) => path);
  expect(paths.filter((path, index) => paths.indexOf(path) < index)).toEqual(
    [],
  );
});

test('each English plural has exactly a singular and a plural form', () => {
  const pluralKeys = TRANSLATIONS.en
    .filter(({key, path}) => key !== path)
    .map(({key}) => key);
  const paths = TRANSLATIONS.en
    .filter(({key}) => pluralKeys.includes(key))
    .map(({path}) => path);
  expect(new Set(paths)).toEqual(
    new Set(pluralKeys.flatMap(key => [`${key}_one`, `${key}_other`])),
  );
});

test('no Japanese key has a plural suffix', () => {
  expect(TRANSLATIONS.ja.filter(({key, path}) => key !== path)).toEqual([]);
});

test('no Japanese text is left in English', () => {
  // `dateFormats` holds date-fns patterns.
  const texts = TRANSLATIONS.ja.filter(
    ({key}) => !key.startsWith('dateFormats.'),
  );
  expect(texts.filter(({text}) => isEnglish(text))).toEqual([]);
});

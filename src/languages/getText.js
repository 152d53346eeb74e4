import {createI18n} from './createI18n';
import {createFormats} from './formats';

const textsByLanguage = {};

/** What `useText` returns, in a fixed `language`, for the files that the app writes. */
export function getText(language) {
  if (!textsByLanguage[language]) {
    const {t} = createI18n(language);
    textsByLanguage[language] = {t, language, ...createFormats(t, language)};
  }
  return textsByLanguage[language];
}

import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormats} from './formats';

/** Returns `t`, the current `language` and the functions of `createFormats`. */
export function useText() {
  const {t, i18n} = useTranslation();
  const {language} = i18n;
  return useMemo(
    () => ({t, language, ...createFormats(t, language)}),
    [t, language],
  );
}

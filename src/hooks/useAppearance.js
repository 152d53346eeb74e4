import {useColorScheme} from 'react-native';
import {useSelector} from 'react-redux';
import {resolveLanguage} from '../languages/createI18n';
import {selectPreferences} from '../store/preferencesSlice';
import {useAdapters} from './AppContext';

/** Resolves the preferences against the phone's settings. */
export function useAppearance() {
  const {locale} = useAdapters();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const preferences = useSelector(selectPreferences);
  const language = resolveLanguage(
    preferences.language,
    locale.getLanguageTag(),
  );
  return {
    language,
    reportLanguage:
      preferences.reportLanguage === 'app'
        ? language
        : preferences.reportLanguage,
    colorScheme:
      preferences.theme === 'system' ? systemScheme : preferences.theme,
  };
}

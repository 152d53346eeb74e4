import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar} from 'react-native';
import {ConfirmProvider} from './components/ConfirmProvider';
import {ToastHost} from './components/Toasts';
import {ColorSchemeContext} from './theme/ThemeContext';

/** Applies a theme and a language, and hosts the dialogs and toasts. */
export function AppFrame({colorScheme, language, children}) {
  const {i18n} = useTranslation();

  useLayoutEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ConfirmProvider>{children}</ConfirmProvider>
      <ToastHost />
    </ColorSchemeContext>
  );
}

import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'react-native';
import {ColorSchemeContext} from '../../theme/ThemeContext';

/** Photos are judged on a dark ground, whichever theme the app has. */
export function DarkTheme({children}) {
  const isFocused = useIsFocused();
  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      {children}
    </ColorSchemeContext>
  );
}

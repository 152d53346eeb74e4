import {useNavigation} from '@react-navigation/native';

/**
 * Returns `pushScreen(name, params)`, which does nothing once another screen
 * covers this one, so that a double tap opens one screen.
 */
export function usePushScreen() {
  const navigation = useNavigation();
  return function pushScreen(name, params) {
    if (navigation.isFocused()) {
      navigation.push(name, params);
    }
  };
}

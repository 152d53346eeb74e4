import {useLayoutEffect} from 'react';
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ToastManager, {Toast} from 'toastify-react-native';
import {SPACING} from '../theme/metrics';
import {useTone} from '../theme/ThemeContext';
import {Notice} from './Notice';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 7000;

function showToast(type, message, visibilityTime) {
  Toast.show({type, text1: message, visibilityTime});
  // iOS has no live regions.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

export function showSuccessToast(message) {
  showToast('success', message, SUCCESS_DURATION_MS);
}

export function showErrorToast(message) {
  showToast('error', message, ERROR_DURATION_MS);
}

function ToastNotice({tone, message}) {
  const {color} = useTone(tone);
  const {width} = useWindowDimensions();
  return (
    <Notice
      tone={tone}
      title={message}
      style={[
        styles.toast,
        {borderColor: color, width: width - 2 * SPACING.lg},
      ]}
    />
  );
}

const TOAST_CONFIG = {
  success: ({text1}) => <ToastNotice tone="accent" message={text1} />,
  error: ({text1}) => <ToastNotice tone="danger" message={text1} />,
};

// Below the header, so that a toast never covers the back button.
const HEADER_HEIGHT = 64;

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // ToastManager leaves its timer running when it unmounts.
  useLayoutEffect(() => () => Toast.hide(), []);
  return (
    <ToastManager
      config={TOAST_CONFIG}
      useModal={false}
      showProgressBar={false}
      position="top"
      topOffset={insets.top + HEADER_HEIGHT}
    />
  );
}

const styles = StyleSheet.create({
  toast: {borderWidth: 1, boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)'},
});

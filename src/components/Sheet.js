import {NavigationContext} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {useContext, useEffect} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useText} from '../languages/useText';
import {RADII, SPACING} from '../theme/metrics';
import {createStylesHook} from '../theme/ThemeContext';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

/**
 * A bottom sheet, shown while it is mounted. iOS cannot present one view
 * controller while another closes, so a sheet never hands over to a sibling
 * sheet or a system picker; a second sheet is rendered as a child of the first.
 */
export function Sheet({title, onClose, footer, isTall = false, children}) {
  const {t} = useText();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);

  // A notification tap can open another screen, which the modal would cover.
  useEffect(
    () => navigation?.addListener('blur', onClose),
    [navigation, onClose],
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, {paddingTop: insets.top + SPACING.xl}]}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.sheet,
            isTall && styles.tall,
            {paddingBottom: insets.bottom + SPACING.md},
          ]}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          {children}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  scrim: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  tall: {flexGrow: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  title: {flex: 1},
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
}));

import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {BackHandler, Keyboard, Platform, ScrollView, View} from 'react-native';
import {useText} from '../languages/useText';
import {RADII, SPACING} from '../theme/metrics';
import {createStylesHook} from '../theme/ThemeContext';
import {AppText} from './AppText';
import {Button} from './Button';
import {DoubleTapGuard} from './DoubleTapGuard';

const ConfirmContext = createContext(null);

/**
 * Returns `confirm({title, message, confirmLabel, cancelLabel, isDestructive, signal})`,
 * which resolves the user's answer, or false once the optional `signal` aborts.
 * The dialog lies under any open sheet.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) {
  const {t} = useText();
  const styles = useStyles();

  useEffect(() => {
    // Only Android has a hardware back button.
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onAnswer(false);
        return true;
      },
    );
    return () => subscription.remove();
  }, [onAnswer]);

  return (
    <View style={styles.scrim}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <ScrollView>
          <AppText color="textMuted">{message}</AppText>
        </ScrollView>
        <View style={styles.actions}>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="outline"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
        </View>
      </View>
    </View>
  );
}

export function ConfirmProvider({children}) {
  const styles = useStyles();
  const [dialog, setDialog] = useState(null);
  const confirm = useCallback(
    ({signal, ...options}) =>
      new Promise(resolve => {
        const dismissDialog = () => onAnswer(false);
        function onAnswer(isConfirmed) {
          signal?.removeEventListener('abort', dismissDialog);
          setDialog(null);
          resolve(isConfirmed);
        }
        signal?.addEventListener('abort', dismissDialog);
        Keyboard.dismiss();
        setDialog({...options, onAnswer});
      }),
    [],
  );
  return (
    <ConfirmContext value={confirm}>
      <View
        collapsable={false}
        aria-hidden={dialog !== null}
        style={styles.content}>
        {children}
      </View>
      {dialog && (
        <DoubleTapGuard>
          <ConfirmDialog {...dialog} />
        </DoubleTapGuard>
      )}
    </ConfirmContext>
  );
}

const useStyles = createStylesHook(colors => ({
  content: {flex: 1, backgroundColor: colors.background},
  scrim: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    gap: SPACING.sm,
    maxHeight: '85%',
    padding: 20,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  actions: {gap: SPACING.sm, marginTop: SPACING.md},
}));

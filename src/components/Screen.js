import {useImperativeHandle, useRef} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../theme/metrics';
import {createStylesHook} from '../theme/ThemeContext';
import {useKeyboardScroll} from './useKeyboardScroll';

/**
 * The frame of every screen. `footer` is docked above the keyboard and the home
 * indicator. A tab sets `isTab`, because the tab bar covers the bottom inset.
 */
export function Screen({header, footer, isTab = false, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, {paddingTop: insets.top}]}>
      {header}
      <View style={[styles.body, !footer && {paddingBottom: bottomInset}]}>
        {children}
      </View>
      {footer ? (
        <View
          style={[styles.footer, {paddingBottom: bottomInset + SPACING.md}]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** A scrolling column of cards, with the gutter and the gap between them. */
export function ScrollBody({ref, style, ...scrollProps}) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const keyboardScrollProps = useKeyboardScroll(scrollRef);
  useImperativeHandle(ref, () => scrollRef.current);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, style]}
      {...keyboardScrollProps}
      {...scrollProps}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl + SPACING.md,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));

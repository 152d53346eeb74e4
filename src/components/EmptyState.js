import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {AppText} from './AppText';
import {Illustration} from './Illustration';

/** An illustration with a title and one sentence. `children` are its actions. */
export function EmptyState({icon, tone, title, message, children}) {
  return (
    <View style={styles.container}>
      <Illustration icon={icon} tone={tone} />
      {title ? (
        <AppText role="heading" variant="heading" style={styles.text}>
          {title}
        </AppText>
      ) : null}
      {message ? (
        <AppText color="textMuted" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  text: {maxWidth: 320, textAlign: 'center'},
  actions: {gap: SPACING.sm, minWidth: 200, marginTop: SPACING.md},
});

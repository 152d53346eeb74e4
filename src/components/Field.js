import {StyleSheet, View} from 'react-native';
import {useText} from '../languages/useText';
import {SPACING} from '../theme/metrics';
import {AppText} from './AppText';

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  isOptional = false,
  style,
  children,
}) {
  const {t} = useText();
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labels}>
        <AppText variant="smallLabel" style={styles.label}>
          {label}
        </AppText>
        {isOptional && (
          <AppText variant="secondary">{t('common.optional')}</AppText>
        )}
      </View>
      {children}
      {error ? (
        <AppText role="alert" variant="secondary" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  labels: {flexDirection: 'row', gap: SPACING.sm},
  label: {flexShrink: 1},
});

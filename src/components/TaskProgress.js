import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useText} from '../languages/useText';
import {SPACING} from '../theme/metrics';
import {useColors} from '../theme/ThemeContext';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card} from './Card';
import {ProgressBar} from './ProgressBar';

/** The card of running work. Without `onCancel` the work cannot be cancelled. */
export function TaskProgress({title, message, fraction, onCancel}) {
  const {t} = useText();
  const colors = useColors();
  return (
    <Card borderColor="accent">
      <View style={styles.heading}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText variant="label" style={styles.title}>
          {title}
        </AppText>
        <AppText
          variant="smallLabel"
          color="accent">{`${Math.round(fraction * 100)}%`}</AppText>
      </View>
      <ProgressBar fraction={fraction} label={title} />
      {message ? <AppText variant="secondary">{message}</AppText> : null}
      {onCancel && (
        <Button
          variant="outline"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  title: {flex: 1},
});

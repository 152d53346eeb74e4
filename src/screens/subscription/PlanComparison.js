import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {RowGroup} from '../../components/Card';
import {useText} from '../../languages/useText';
import {SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/ThemeContext';

/** Compares `limits` with the subscription, and highlights the limit of `reachedType`. */
export function PlanComparison({limits, reachedType}) {
  const {t} = useText();
  const styles = useStyles();
  return (
    <RowGroup>
      <View style={styles.row}>
        <View style={styles.name} />
        <AppText variant="badge" color="textMuted" style={styles.value}>
          {t('subscription.freeColumn')}
        </AppText>
        <AppText variant="badge" color="accent" style={styles.value}>
          {t('subscription.proColumn')}
        </AppText>
      </View>
      {Object.entries(limits).map(([type, limit]) => (
        <View
          key={type}
          style={[styles.row, type === reachedType && styles.reached]}>
          <AppText variant="smallLabel" style={styles.name}>
            {t(`subscription.recordType.${type}`)}
          </AppText>
          <AppText
            variant="smallLabel"
            color={type === reachedType ? 'warning' : 'textMuted'}
            style={styles.value}>
            {limit}
          </AppText>
          <AppText variant="smallLabel" color="accent" style={styles.value}>
            {t('subscription.unlimited')}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  reached: {backgroundColor: colors.warningSurface},
  name: {flex: 4},
  value: {flex: 3, textAlign: 'center'},
}));

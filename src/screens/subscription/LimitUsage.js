import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {ProgressBar} from '../../components/ProgressBar';
import {getLimits} from '../../domain/limits';
import {useText} from '../../languages/useText';
import {selectEntitlement} from '../../store/entitlementSlice';
import {useGetLimitedCountsQuery} from '../../store/subscriptionApi';
import {SPACING} from '../../theme/metrics';

/** Shows how much of a free limit is used, and nothing when `type` has no limit. */
export function LimitUsage({type}) {
  const {t} = useText();
  const limit = getLimits(useSelector(selectEntitlement))[type];
  const {data: counts} = useGetLimitedCountsQuery(undefined, {skip: !limit});
  if (!limit || !counts) {
    return null;
  }
  const label = t(`subscription.usage.${type}`, {used: counts[type], limit});
  const color = counts[type] >= limit ? 'warning' : 'accent';
  return (
    <View style={styles.usage}>
      <AppText variant="secondary" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar
          fraction={counts[type] / limit}
          color={color}
          label={label}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  usage: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  label: {flex: 1},
  bar: {width: 88},
});

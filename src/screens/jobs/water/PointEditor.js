import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {isPassBelowNationalStandard} from '../../../domain/chlorine';
import {
  getReusableValues,
  isReadingBlank,
  isReadingFinished,
} from '../../../domain/waterReadings';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {useJobEntries} from '../../../hooks/useJobEntries';
import {useText} from '../../../languages/useText';
import {SPACING} from '../../../theme/metrics';
import {PointFields} from './PointFields';
import {ReuseOffer} from './ReuseOffer';
import {getVerdictBadge} from './waterText';

/** The open sampling point. `onFinish` runs when a tap gives it its last value. */
export function PointEditor({job, reading, visitReadings, onFinish}) {
  const text = useText();
  const {t} = text;
  const isNarrow = useIsNarrow();
  const entries = useJobEntries(job.id);
  const {point, isNotApplicable} = reading;
  const isBlank = isReadingBlank(reading);
  const source = visitReadings.find(isReadingFinished) ?? visitReadings[0];

  function saveChanges(changes, {isTyped = false} = {}) {
    entries.updateWaterReading({point, changes});
    if (
      !isTyped &&
      !isReadingFinished(reading) &&
      isReadingFinished({...reading, ...changes})
    ) {
      onFinish();
    }
  }

  function toggleNotApplicable() {
    entries.setNotApplicable({point, isNotApplicable: !isNotApplicable});
    if (!isNotApplicable) {
      onFinish();
    }
  }

  return (
    <Card borderColor="accent">
      <View style={[styles.header, isNarrow && styles.stackedHeader]}>
        <AppText role="heading" variant="heading">
          {t(`terms.point.${point}`)}
        </AppText>
        <Badge {...getVerdictBadge(reading, text)} />
      </View>
      {isNotApplicable ? (
        <AppText variant="secondary">
          {t('jobs.water.notApplicableHint')}
        </AppText>
      ) : (
        <>
          {source && (
            <ReuseOffer
              source={source}
              isDisabled={!isBlank}
              onReuse={() => saveChanges(getReusableValues(source))}
            />
          )}
          <PointFields job={job} reading={reading} saveChanges={saveChanges} />
        </>
      )}
      {isPassBelowNationalStandard(reading) && (
        <Notice message={t('terms.nationalStandardNote')} />
      )}
      {(isBlank || isNotApplicable) && (
        <Button
          variant="text"
          label={t(
            isNotApplicable
              ? 'jobs.water.markApplicable'
              : 'jobs.water.markNotApplicable',
          )}
          onPress={toggleNotApplicable}
          style={styles.applicability}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  // A verdict that wraps only once it appears would move the buttons under the next tap.
  stackedHeader: {flexDirection: 'column', alignItems: 'flex-start'},
  applicability: {marginVertical: -SPACING.sm},
});

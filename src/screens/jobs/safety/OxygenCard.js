import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {toTimestamp} from '../../../domain/dates';
import {getInputKey} from '../../../domain/invalidInputs';
import {OXYGEN_INPUT_SCHEMA} from '../../../domain/jobSchemas';
import {
  MIN_OXYGEN_PCT,
  hasUnresolvedLowOxygen,
  isUnfinishedOxygenText,
} from '../../../domain/oxygen';
import {useAdapters} from '../../../hooks/AppContext';
import {useJobEntries} from '../../../hooks/useJobEntries';
import {useText} from '../../../languages/useText';
import {createUuid} from '../../../services/createUuid';
import {SPACING} from '../../../theme/metrics';
import {formatJobTime} from '../workspace/formatJobTime';
import {Reading} from '../workspace/Reading';
import {ValueField} from '../workspace/ValueField';

const PRESETS = [20.8, 20.9, 21];
const INPUT_KEY = getInputKey('oxygen', 'oxygenPct');

export function OxygenCard({job, isReadOnly}) {
  const text = useText();
  const {t, joinDetails} = text;
  const {clock} = useAdapters();
  const entries = useJobEntries(job.id);
  // `tappedId` is the reading that a value button has just made; a further tap replaces it.
  const [measurement, setMeasurement] = useState(null);
  const latest = job.oxygenReadings.at(-1);
  const tapped = job.oxygenReadings.find(
    ({id}) => id === measurement?.tappedId,
  );
  const invalidText = job.invalidInputs[INPUT_KEY];
  const isLow = hasUnresolvedLowOxygen(job.oxygenReadings);
  const isMeasuring =
    !isReadOnly &&
    (measurement !== null || !latest || invalidText !== undefined);

  function recordReading(oxygenPct, {isTyped}) {
    const readingId = createUuid();
    if (tapped) {
      entries.removeOxygenReading({readingId: tapped.id});
    }
    if (oxygenPct !== null) {
      entries.addOxygenReading({
        readingId,
        oxygenPct,
        measuredAt: toTimestamp(clock.getNow()),
      });
    } else if (invalidText !== undefined) {
      entries.setInvalidInput({inputKey: INPUT_KEY, text: null});
    }
    setMeasurement(isTyped ? null : {tappedId: readingId});
  }

  return (
    <Card borderColor={isLow ? 'danger' : 'divider'}>
      <View style={styles.row}>
        <Reading
          label={joinDetails(
            t('jobs.oxygen.title'),
            latest
              ? formatJobTime(latest.measuredAt, job.workDate, text)
              : t('terms.verdict.not_measured'),
          )}
          value={latest?.oxygenPct}
          unit="%"
        />
        {!isReadOnly && (tapped || !isMeasuring) && (
          <Button
            variant="secondary"
            label={t('jobs.oxygen.measureAgain')}
            onPress={() => setMeasurement({})}
          />
        )}
      </View>
      {isLow && (
        <Notice
          tone="danger"
          title={t('jobs.oxygen.doNotEnter')}
          message={t('jobs.oxygen.lowMessage', {minimum: MIN_OXYGEN_PCT})}
        />
      )}
      {isMeasuring && (
        <ValueField
          label={t('jobs.oxygen.title')}
          caption={t('jobs.oxygen.caption')}
          unit="%"
          presets={PRESETS}
          schema={OXYGEN_INPUT_SCHEMA}
          value={tapped?.oxygenPct ?? null}
          invalidText={invalidText}
          isUnfinished={isUnfinishedOxygenText}
          onChange={recordReading}
          onInvalidText={typedText =>
            entries.setInvalidInput({inputKey: INPUT_KEY, text: typedText})
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
});

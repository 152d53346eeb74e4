import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {SelectField} from '../../../components/SelectField';
import {getTimePart, shiftDays} from '../../../domain/dates';
import {
  createTimestamp,
  isEndBeforeStart,
  isNowProposedAsEnd,
} from '../../../domain/jobTimes';
import {useJobEntries} from '../../../hooks/useJobEntries';
import {useToday} from '../../../hooks/useToday';
import {useText} from '../../../languages/useText';
import {SPACING} from '../../../theme/metrics';
import {formatJobTime} from '../workspace/formatJobTime';
import {TimeDialog} from '../workspace/TimeDialog';

// The fields stack when larger text leaves a time no room beside its clear button.
const MIN_FIELD_WIDTH = 120;

export function JobTimeFields({job}) {
  const text = useText();
  const {t} = text;
  const {fontScale} = useWindowDimensions();
  const today = useToday();
  const entries = useJobEntries(job.id);
  const [openField, setOpenField] = useState(null);
  // Times that were refused because the end precedes the start.
  const [refusedTimes, setRefusedTimes] = useState(null);

  function saveTimes(changes) {
    const times = {startAt: job.startAt, endAt: job.endAt, ...changes};
    const isRefused = isEndBeforeStart(times);
    setRefusedTimes(isRefused ? times : null);
    if (!isRefused) {
      entries.updateTimes({changes});
    }
  }

  function endOnNextDay() {
    const endAt = createTimestamp(
      shiftDays(job.workDate, 1),
      getTimePart(refusedTimes.endAt),
    );
    saveTimes({...refusedTimes, endAt});
  }

  return (
    <>
      <View style={styles.fields}>
        {['startAt', 'endAt'].map(field => (
          <SelectField
            key={field}
            icon={Clock}
            label={t(`jobs.details.${field}`)}
            valueText={
              job[field] && formatJobTime(job[field], job.workDate, text)
            }
            placeholder={t(
              field === 'endAt' && isNowProposedAsEnd(job, today)
                ? 'jobs.details.now'
                : 'common.notSet',
            )}
            onPress={() => setOpenField(field)}
            onClear={() => saveTimes({[field]: null})}
            style={[styles.field, {minWidth: MIN_FIELD_WIDTH * fontScale}]}
          />
        ))}
      </View>
      {refusedTimes && (
        <Notice tone="danger" message={t('errors.end_before_start')}>
          <Button
            variant="outline"
            label={t('jobs.details.endNextDay', {
              time: getTimePart(refusedTimes.endAt),
            })}
            onPress={endOnNextDay}
          />
        </Notice>
      )}
      {openField && (
        <TimeDialog
          title={t(`jobs.details.${openField}`)}
          date={job.workDate}
          timestamp={job[openField]}
          onSelect={timestamp => saveTimes({[openField]: timestamp})}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  field: {flex: 1},
});

import Clock from 'lucide-react-native/icons/clock';
import PenOff from 'lucide-react-native/icons/pen-off';
import Trash from 'lucide-react-native/icons/trash';
import Wind from 'lucide-react-native/icons/wind';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {RowGroup} from '../../../components/Card';
import {useConfirm} from '../../../components/ConfirmProvider';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {SectionTitle} from '../../../components/SectionTitle';
import {MIN_OXYGEN_PCT, isLowOxygen} from '../../../domain/oxygen';
import {useJobEntries} from '../../../hooks/useJobEntries';
import {useText} from '../../../languages/useText';
import {SPACING} from '../../../theme/metrics';
import {formatJobTime} from '../workspace/formatJobTime';
import {TimeDialog} from '../workspace/TimeDialog';

function ReadingActions({job, reading}) {
  const {t} = useText();
  const confirm = useConfirm();
  const entries = useJobEntries(job.id);
  const [isEditingTime, setIsEditingTime] = useState(false);
  const {id: readingId, oxygenPct, isMistyped} = reading;

  async function toggleMistyped() {
    const isConfirmed =
      isMistyped ||
      (await confirm({
        title: t('jobs.oxygen.markMistypedTitle', {oxygenPct}),
        message: t('jobs.oxygen.markMistypedMessage', {
          minimum: MIN_OXYGEN_PCT,
        }),
        confirmLabel: t('jobs.oxygen.markMistypedAction'),
      }));
    if (isConfirmed) {
      entries.setOxygenMistyped({readingId, isMistyped: !isMistyped});
    }
  }

  async function removeReading() {
    const isConfirmed = await confirm({
      title: t('jobs.oxygen.removeTitle', {oxygenPct}),
      message: t('jobs.oxygen.removeMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      entries.removeOxygenReading({readingId});
    }
  }

  return (
    <View style={styles.actions}>
      <IconButton
        icon={Clock}
        color="textMuted"
        label={t('jobs.oxygen.editTime', {oxygenPct})}
        onPress={() => setIsEditingTime(true)}
      />
      {isLowOxygen(oxygenPct) ? (
        <IconButton
          icon={PenOff}
          color={isMistyped ? 'accent' : 'textMuted'}
          label={t(
            isMistyped
              ? 'jobs.oxygen.unmarkMistyped'
              : 'jobs.oxygen.markMistyped',
            {oxygenPct},
          )}
          onPress={toggleMistyped}
        />
      ) : (
        <IconButton
          icon={Trash}
          color="textMuted"
          label={t('jobs.oxygen.remove', {oxygenPct})}
          onPress={removeReading}
        />
      )}
      {isEditingTime && (
        <TimeDialog
          title={t('jobs.oxygen.time')}
          date={job.workDate}
          timestamp={reading.measuredAt}
          onSelect={measuredAt =>
            entries.setOxygenTime({readingId, measuredAt})
          }
          onClose={() => setIsEditingTime(false)}
        />
      )}
    </View>
  );
}

/** Every reading of the job. A low one can be marked as mistyped, but never removed. */
export function OxygenHistory({job, isReadOnly}) {
  const text = useText();
  const {t, joinDetails} = text;
  return (
    <>
      <SectionTitle>{t('jobs.oxygen.history')}</SectionTitle>
      <RowGroup>
        {job.oxygenReadings.map(reading => (
          <ListRow
            key={reading.id}
            icon={Wind}
            tone={isLowOxygen(reading.oxygenPct) ? 'danger' : 'neutral'}
            title={`${reading.oxygenPct}%`}
            subtitle={joinDetails(
              formatJobTime(reading.measuredAt, job.workDate, text),
              isLowOxygen(reading.oxygenPct) &&
                t(
                  reading.isMistyped
                    ? 'jobs.oxygen.mistyped'
                    : 'jobs.oxygen.low',
                  {minimum: MIN_OXYGEN_PCT},
                ),
            )}
            trailing={
              !isReadOnly && <ReadingActions job={job} reading={reading} />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', margin: -SPACING.sm},
});

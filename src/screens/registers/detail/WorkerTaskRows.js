import {RowGroup} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {usePushScreen} from '../../../hooks/usePushScreen';
import {useToday} from '../../../hooks/useToday';
import {useText} from '../../../languages/useText';
import {DEADLINE_ICONS} from '../../../theme/deadlineIcons';
import {getDueBadge, getDueTone} from '../dueStatus';
import {formatRowDate} from '../rowTexts';

/** The task of `DEADLINE_TASKS` that clears each of a worker's dated deadlines. */
export const WORKER_TASKS = {
  certificate: 'certificate',
  stool_test: 'stoolTest',
};

/** A worker's certificate and stool test. Each row opens the form that renews it. */
export function WorkerTaskRows({worker, deadlines}) {
  const text = useText();
  const {t} = text;
  const pushScreen = usePushScreen();
  const today = useToday();
  const {id, certificateNo, certificateExpiry, lastStoolTestOn} = worker;

  function renderRow(deadlineType, subtitle) {
    const deadline = deadlines.find(each => each.deadlineType === deadlineType);
    const task = WORKER_TASKS[deadlineType];
    return (
      <ListRow
        icon={DEADLINE_ICONS[deadlineType]}
        tone={deadline ? getDueTone(deadline) : 'neutral'}
        title={t(`registers.workerDeadlines.${deadlineType}`)}
        subtitle={subtitle || t('common.notSet')}
        badge={deadline && getDueBadge(deadline, today, text)}
        onPress={() => pushScreen('RecordForm', {type: 'worker', id, task})}
      />
    );
  }

  const certificateText = [
    certificateNo && t('registers.worker.number', {number: certificateNo}),
    certificateExpiry &&
      t('registers.validUntil', {
        date: formatRowDate(certificateExpiry, text),
      }),
  ]
    .filter(Boolean)
    .join('\n');
  const stoolTestText =
    lastStoolTestOn &&
    t('registers.worker.lastTested', {
      date: formatRowDate(lastStoolTestOn, text),
    });
  return (
    <RowGroup>
      {renderRow('certificate', certificateText)}
      {renderRow('stool_test', stoolTestText)}
    </RowGroup>
  );
}

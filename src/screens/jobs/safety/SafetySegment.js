import KeyRound from 'lucide-react-native/icons/key-round';
import {RowGroup} from '../../../components/Card';
import {CheckRow} from '../../../components/CheckRow';
import {Notice} from '../../../components/Notice';
import {SectionTitle} from '../../../components/SectionTitle';
import {SAFETY_ITEMS} from '../../../domain/enums';
import {useJobEntries} from '../../../hooks/useJobEntries';
import {useText} from '../../../languages/useText';
import {SegmentBody} from '../workspace/SegmentBody';
import {OxygenCard} from './OxygenCard';
import {OxygenHistory} from './OxygenHistory';

export function SafetySegment({job, isReadOnly}) {
  const {t} = useText();
  const entries = useJobEntries(job.id);
  const {accessNotes} = job.property;
  return (
    <SegmentBody>
      {accessNotes && !isReadOnly ? (
        <Notice
          icon={KeyRound}
          title={t('jobs.safety.accessNotes')}
          message={accessNotes}
        />
      ) : null}
      <OxygenCard job={job} isReadOnly={isReadOnly} />
      <SectionTitle>
        {t('jobs.safety.beforeEntry', {
          ticked: job.checkedSafetyItems.length,
          total: SAFETY_ITEMS.length,
        })}
      </SectionTitle>
      <RowGroup>
        {SAFETY_ITEMS.map(item => (
          <CheckRow
            key={item}
            title={t(`terms.safetyItem.${item}`)}
            isChecked={job.checkedSafetyItems.includes(item)}
            disabled={isReadOnly}
            onChange={isChecked => entries.setSafetyItem({item, isChecked})}
          />
        ))}
      </RowGroup>
      {job.oxygenReadings.length > 0 && (
        <OxygenHistory job={job} isReadOnly={isReadOnly} />
      )}
    </SegmentBody>
  );
}

import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {RowGroup} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {useJobEntries} from '../../../hooks/useJobEntries';
import {useText} from '../../../languages/useText';
import {RecordPicker} from '../../shared/RecordPicker';
import {SegmentBody} from '../workspace/SegmentBody';
import {ChemicalUseCard} from './ChemicalUseCard';
import {DilutionSheet} from './DilutionSheet';

export function ChemicalsSegment({job, findings, isReadOnly, initialOwner}) {
  const {t} = useText();
  const entries = useJobEntries(job.id);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const needsEditing = use =>
    use.id === initialOwner ||
    findings.some(
      ({owner, group}) =>
        owner === use.id && ['blank', 'invalid'].includes(group),
    );

  return (
    <SegmentBody>
      {job.chemicalUses.map(use => (
        <ChemicalUseCard
          key={use.id}
          job={job}
          use={use}
          isReadOnly={isReadOnly}
          isInitiallyOpen={needsEditing(use)}
        />
      ))}
      {!isReadOnly && (
        <RowGroup>
          <ListRow
            icon={Calculator}
            title={t('jobs.dilution.title')}
            subtitle={t('jobs.dilution.subtitle')}
            onPress={() => setOpenSheet('dilution')}
          />
          <ListRow
            icon={Plus}
            title={t('jobs.chemicals.addOther')}
            subtitle={t('jobs.chemicals.addOtherSubtitle')}
            onPress={() => setOpenSheet('other')}
          />
        </RowGroup>
      )}
      <RecordPicker
        type="chemical"
        title={t('jobs.chemicals.addOther')}
        isOpen={openSheet === 'other'}
        onSelect={chemicalId => entries.addOtherUse({chemicalId})}
        onClose={closeSheet}
      />
      {openSheet === 'dilution' && <DilutionSheet onClose={closeSheet} />}
    </SegmentBody>
  );
}

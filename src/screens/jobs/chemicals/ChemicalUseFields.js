import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/ConfirmProvider';
import {SelectField} from '../../../components/SelectField';
import {CHEMICAL_USE_SCHEMA} from '../../../domain/jobSchemas';
import {useJobEntries} from '../../../hooks/useJobEntries';
import {useText} from '../../../languages/useText';
import {RecordPicker} from '../../shared/RecordPicker';
import {bindJobField} from '../workspace/bindJobField';
import {ValueField} from '../workspace/ValueField';
import {describeChemical} from './chemicalText';

const CONCENTRATION_PRESETS = [50, 100, 150];
const STANDING_PRESETS = [30, 45, 60];

function ChemicalField({job, use}) {
  const text = useText();
  const entries = useJobEntries(job.id);
  const [isOpen, setIsOpen] = useState(false);
  const label = text.t('jobs.field.chemicalName');
  const isDisinfection = use.stage !== 'other';

  // Both disinfections usually draw on one lot, so a blank one takes the same.
  function selectChemical(chemicalId) {
    for (const {id, chemicalName} of job.chemicalUses) {
      if (id === use.id || (isDisinfection && chemicalName === null)) {
        entries.setChemical({useId: id, chemicalId});
      }
    }
  }

  return (
    <>
      <SelectField
        label={label}
        valueText={describeChemical(use, text)}
        onPress={() => setIsOpen(true)}
      />
      <RecordPicker
        type="chemical"
        where={isDisinfection ? {kind: 'disinfectant'} : undefined}
        title={label}
        isOpen={isOpen}
        selectedIds={[use.chemicalId]}
        onSelect={selectChemical}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function ChemicalUseFields({job, use}) {
  const text = useText();
  const {t} = text;
  const confirm = useConfirm();
  const entries = useJobEntries(job.id);
  const useId = use.id;
  const stage = t(`terms.stage.${use.stage}`);
  const binding = {
    job,
    entries,
    owner: useId,
    record: use,
    schema: CHEMICAL_USE_SCHEMA,
    saveChanges: changes => entries.updateChemicalUse({useId, changes}),
  };
  const renderValueField = (field, unit, presets) => (
    <ValueField
      label={t('jobs.value.qualified', {
        owner: stage,
        label: t(`jobs.field.${field}`),
      })}
      caption={t('jobs.value.withUnit', {
        label: t(`jobs.field.${field}`),
        unit,
      })}
      unit={unit}
      presets={presets}
      {...bindJobField(binding, field)}
    />
  );

  async function removeUse() {
    const isConfirmed = await confirm({
      title: t('jobs.chemicals.removeTitle'),
      message: describeChemical(use, text),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      entries.removeOtherUse({useId});
    }
  }

  return (
    <>
      <ChemicalField job={job} use={use} />
      {renderValueField('concentrationMgL', 'mg/L', CONCENTRATION_PRESETS)}
      {!use.timerStartedAt &&
        renderValueField(
          'standingMin',
          t('jobs.chemicals.minuteUnit'),
          STANDING_PRESETS,
        )}
      {use.stage === 'other' && (
        <Button
          variant="dangerText"
          icon={Trash}
          label={t('jobs.chemicals.remove')}
          onPress={removeUse}
        />
      )}
      {use.stage !== 'other' && !use.timerStartedAt && (
        <Button
          variant="secondary"
          icon={Timer}
          label={t('jobs.timer.start')}
          accessibilityLabel={t('jobs.value.qualified', {
            owner: stage,
            label: t('jobs.timer.start'),
          })}
          onPress={() => entries.startTimer({useId})}
        />
      )}
    </>
  );
}

import Trash from 'lucide-react-native/icons/trash';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ChoiceGroup} from '../../../components/ChoiceButton';
import {useConfirm} from '../../../components/ConfirmProvider';
import {Field} from '../../../components/Field';
import {DEFECT_SEVERITIES} from '../../../domain/enums';
import {
  DEFECT_CONDITIONS,
  INSPECTION_POINTS,
  appendLine,
  appendWord,
} from '../../../domain/inspectionPhrases';
import {DEFECT_SCHEMA} from '../../../domain/jobSchemas';
import {useJobEntries} from '../../../hooks/useJobEntries';
import {useText} from '../../../languages/useText';
import {SPACING} from '../../../theme/metrics';
import {SEVERITY_TONES} from '../../../theme/palettes';
import {DefectPhotoControl} from '../../photos/DefectPhotoControl';
import {bindJobField} from '../workspace/bindJobField';
import {PhraseField} from './PhraseField';

const POINTS = [
  ...INSPECTION_POINTS.outsideNotes,
  ...INSPECTION_POINTS.insideNotes,
];
const toPhrase = label => ({label, text: label});

export function DefectEditor({job, defect, onClose}) {
  const {t} = useText();
  const confirm = useConfirm();
  const entries = useJobEntries(job.id);
  const defectId = defect.id;
  const saveChanges = changes => entries.updateDefect({defectId, changes});
  const binding = {
    job,
    entries,
    owner: defectId,
    record: defect,
    schema: DEFECT_SCHEMA,
    saveChanges,
  };
  const phraseRows = [
    {
      phrases: POINTS.map(point =>
        toPhrase(t(`jobs.inspectionPoint.${point}`)),
      ),
      append: appendLine,
    },
    {
      phrases: DEFECT_CONDITIONS.map(each =>
        toPhrase(t(`jobs.defectCondition.${each}`)),
      ),
      append: appendWord,
    },
  ];

  async function removeDefect() {
    const isConfirmed =
      !(defect.description || defect.photoPath) ||
      (await confirm({
        title: t('jobs.defects.removeTitle'),
        message: t('jobs.defects.removeMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      entries.removeDefect({defectId});
    }
  }

  return (
    <Card borderColor="accent">
      <PhraseField
        label={t('jobs.field.description')}
        placeholder={t('jobs.defects.placeholder')}
        phraseRows={phraseRows}
        {...bindJobField(binding, 'description')}
      />
      <Field label={t('jobs.defects.severity')}>
        <ChoiceGroup
          label={t('jobs.defects.severity')}
          options={DEFECT_SEVERITIES.map(value => ({
            value,
            label: t(`terms.severity.${value}`),
            tone: SEVERITY_TONES[value],
          }))}
          value={defect.severity}
          onChange={severity => saveChanges({severity})}
        />
      </Field>
      <DefectPhotoControl job={job} defect={defect} />
      <View style={styles.actions}>
        <Button
          variant="dangerText"
          icon={Trash}
          label={t('common.delete')}
          accessibilityLabel={t('jobs.defects.remove')}
          onPress={removeDefect}
          style={styles.action}
        />
        <Button
          variant="secondary"
          label={t('common.done')}
          onPress={onClose}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: SPACING.sm},
  action: {flex: 1},
});

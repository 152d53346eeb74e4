import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {FactGrid} from '../../../components/FactGrid';
import {SectionTitle} from '../../../components/SectionTitle';
import {INSPECTION_POINTS, appendLine} from '../../../domain/inspectionPhrases';
import {NOTES_SCHEMA} from '../../../domain/jobSchemas';
import {useJobEntries} from '../../../hooks/useJobEntries';
import {useText} from '../../../languages/useText';
import {bindJobField} from '../workspace/bindJobField';
import {SegmentBody} from '../workspace/SegmentBody';
import {DefectList} from './DefectList';
import {PhraseField} from './PhraseField';

const NOTES_FIELDS = Object.keys(INSPECTION_POINTS);

function NotesCard({job, field}) {
  const {t} = useText();
  const entries = useJobEntries(job.id);
  const phrases = INSPECTION_POINTS[field].map(point => {
    const label = t(`jobs.inspectionPoint.${point}`);
    return {label, text: t('jobs.inspection.pointInOrder', {point: label})};
  });
  const binding = {
    job,
    entries,
    owner: 'notes',
    record: job,
    schema: NOTES_SCHEMA,
    saveChanges: changes => entries.updateNotes({changes}),
  };
  return (
    <Card>
      <PhraseField
        label={t(`jobs.field.${field}`)}
        placeholder={t('jobs.inspection.notesPlaceholder')}
        phraseRows={[{phrases, append: appendLine}]}
        {...bindJobField(binding, field)}
      />
    </Card>
  );
}

export function InspectionSegment({job, isReadOnly}) {
  const {t} = useText();
  return (
    <SegmentBody>
      {isReadOnly ? (
        <Card>
          <FactGrid
            facts={NOTES_FIELDS.map(field => ({
              label: t(`jobs.field.${field}`),
              value: job[field],
              isWide: true,
            }))}
          />
        </Card>
      ) : (
        NOTES_FIELDS.map(field => (
          <NotesCard key={field} job={job} field={field} />
        ))
      )}
      <SectionTitle>{t('jobs.defects.title')}</SectionTitle>
      {isReadOnly && job.defects.length === 0 && (
        <AppText color="textMuted">{t('jobs.defects.none')}</AppText>
      )}
      <DefectList job={job} isReadOnly={isReadOnly} />
    </SegmentBody>
  );
}

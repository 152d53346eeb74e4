import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {RowGroup} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {SectionTitle} from '../../../components/SectionTitle';
import {useJobEntries} from '../../../hooks/useJobEntries';
import {useText} from '../../../languages/useText';
import {createUuid} from '../../../services/createUuid';
import {useListLastDefectsQuery} from '../../../store/jobsApi';
import {SPACING} from '../../../theme/metrics';

/** Last time's defects. Carrying one over copies its text and severity, never its photo. */
export function LastDefects({job}) {
  const {t, formatDate, joinDetails} = useText();
  const entries = useJobEntries(job.id);
  const {data = []} = useListLastDefectsQuery({
    tankId: job.tankId,
    jobId: job.id,
  });
  const defects = data.filter(defect => defect.description);

  function renderDefect({id, description, severity, workDate}) {
    const isCarriedOver = job.defects.some(each =>
      each.description.includes(description),
    );
    return (
      <ListRow
        key={id}
        title={description}
        subtitle={joinDetails(
          t(`terms.severity.${severity}`),
          formatDate(workDate),
        )}
        badge={
          isCarriedOver && {
            label: t('jobs.defects.carriedOver'),
            tone: 'accent',
          }
        }
        trailing={
          !isCarriedOver && (
            <Button
              variant="secondary"
              label={t('jobs.defects.carryOver')}
              accessibilityLabel={t('jobs.value.qualified', {
                owner: t('jobs.defects.carryOver'),
                label: description,
              })}
              onPress={() =>
                entries.addDefect({
                  defectId: createUuid(),
                  fields: {description, severity},
                })
              }
              style={styles.carryOver}
            />
          )
        }
      />
    );
  }

  return (
    defects.length > 0 && (
      <>
        <SectionTitle>{t('jobs.defects.lastTime')}</SectionTitle>
        <RowGroup>{defects.map(renderDefect)}</RowGroup>
      </>
    )
  );
}

const styles = StyleSheet.create({carryOver: {paddingHorizontal: SPACING.md}});

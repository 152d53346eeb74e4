import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {DoubleTapGuard} from '../../../components/DoubleTapGuard';
import {IconTile} from '../../../components/IconTile';
import {DEFECT_SEVERITIES} from '../../../domain/enums';
import {useJobEntries} from '../../../hooks/useJobEntries';
import {useText} from '../../../languages/useText';
import {createUuid} from '../../../services/createUuid';
import {SPACING} from '../../../theme/metrics';
import {DefectEditor} from './DefectEditor';
import {DefectSummary} from './DefectSummary';
import {LastDefects} from './LastDefects';

export function DefectList({job, isReadOnly}) {
  const {t} = useText();
  const entries = useJobEntries(job.id);
  const [openId, setOpenId] = useState(
    job.defects.find(defect => !defect.description)?.id,
  );

  function addDefect(severity) {
    const defectId = createUuid();
    entries.addDefect({defectId, fields: {description: '', severity}});
    setOpenId(defectId);
  }

  return (
    <DoubleTapGuard contentKey={openId}>
      {job.defects.map(defect =>
        defect.id === openId && !isReadOnly ? (
          <DefectEditor
            key={defect.id}
            job={job}
            defect={defect}
            onClose={() => setOpenId(null)}
          />
        ) : (
          <DefectSummary
            key={defect.id}
            job={job}
            defect={defect}
            onPress={isReadOnly ? undefined : () => setOpenId(defect.id)}
          />
        ),
      )}
      {!isReadOnly && (
        <>
          <Card>
            <View style={styles.heading}>
              <IconTile icon={Plus} />
              <View style={styles.texts}>
                <AppText variant="label">{t('jobs.defects.add')}</AppText>
                <AppText variant="secondary">
                  {t('jobs.defects.addHint')}
                </AppText>
              </View>
            </View>
            <View style={styles.severities}>
              {DEFECT_SEVERITIES.map(severity => (
                <Button
                  key={severity}
                  variant="outline"

                  label={t(`terms.severity.${severity}`)}
                  accessibilityLabel={t('jobs.value.qualified', {
                    owner: t('jobs.defects.add'),
                    label: t(`terms.severity.${severity}`),
                  })}
                  onPress={() => addDefect(severity)}
                  style={styles.severity}
                />
              ))}
            </View>
          </Card>
          <LastDefects job={job} />
        </>
      )}
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  texts: {flex: 1},
  severities: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  severity: {flexGrow: 1, paddingHorizontal: SPACING.sm},
});

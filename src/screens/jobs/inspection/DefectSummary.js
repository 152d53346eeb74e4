import Wrench from 'lucide-react-native/icons/wrench';
import {StyleSheet, View} from 'react-native';
import {RowGroup} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {useText} from '../../../languages/useText';
import {SEVERITY_TONES} from '../../../theme/palettes';
import {DefectPhotoControl} from '../../photos/DefectPhotoControl';

/** A collapsed defect with its photo. Without `onPress` it is read-only. */
export function DefectSummary({job, defect, onPress}) {
  const {t} = useText();
  const tone = SEVERITY_TONES[defect.severity];
  return (
    <RowGroup>
      <ListRow
        icon={Wrench}
        tone={tone}
        title={defect.description || t('jobs.defects.noDescription')}
        badge={{label: t(`terms.severity.${defect.severity}`), tone}}
        onPress={onPress}
      />
      {defect.photoPath && (
        <View style={styles.photo}>
          <DefectPhotoControl job={job} defect={defect} />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({photo: {padding: 14}});

import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Images from 'lucide-react-native/icons/images';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {useText} from '../../languages/useText';
import {SPACING} from '../../theme/metrics';
import {useColors} from '../../theme/ThemeContext';
import {Thumbnail} from '../shared/Thumbnail';
import {useOwnerLibrary} from './useOwnerLibrary';

/** A saved defect's photo, which opens the viewer, or the buttons that add one. */
export function DefectPhotoControl({job, defect}) {
  const {t, formatTimestamp} = useText();
  const colors = useColors();
  const navigation = useNavigation();
  const owner = {type: 'defect', id: defect.id, jobId: job.id};
  const routeParams = {jobId: job.id, defectId: defect.id};
  const {pickPhoto, isPicking} = useOwnerLibrary(owner);

  async function choosePhoto() {
    if (await pickPhoto()) {
      navigation.navigate('PhotoEditor', {owner});
    }
  }

  if (defect.photoPath) {
    return (
      <Pressable
        role="button"
        aria-label={t('photos.viewDefectPhoto')}
        onPress={() => navigation.navigate('DefectPhoto', routeParams)}
        style={({pressed}) => [styles.photo, pressed && styles.pressed]}>
        <Thumbnail filePath={defect.photoPath} style={styles.thumbnail} />
        <View style={styles.texts}>
          <AppText variant="smallLabel">{t('photos.defectPhoto')}</AppText>
          <AppText variant="secondary">
            {formatTimestamp(defect.photoTakenAt)}
          </AppText>
        </View>
        <ChevronRight size={20} color={colors.textMuted} />
      </Pressable>
    );
  }
  if (job.status === 'completed') {
    return null;
  }
  return (
    <View style={styles.actions}>
      <Button
        variant="outline"
        icon={Camera}
        label={t('photos.takePhoto')}
        onPress={() => navigation.navigate('Camera', routeParams)}
        style={styles.action}
      />
      <Button
        variant="outline"
        icon={Images}
        label={t('photos.library')}
        isBusy={isPicking}
        onPress={choosePhoto}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  pressed: {opacity: 0.7},
  thumbnail: {width: 80, height: 60},
  texts: {flex: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  action: {flexGrow: 1, paddingHorizontal: SPACING.sm},
});

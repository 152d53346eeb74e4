import {useNavigation} from '@react-navigation/native';
import {Pressable, StyleSheet} from 'react-native';
import {getStepNumber} from '../../../domain/steps';
import {useText} from '../../../languages/useText';
import {LARGE_TARGET_SIZE} from '../../../theme/metrics';
import {PHOTO_COLORS} from '../../../theme/palettes';
import {Thumbnail} from '../../shared/Thumbnail';

/** Opens the viewer at the last photo of `step`, or else of the nearest step before it. */
export function LastPhotoButton({job, step}) {
  const {t} = useText();
  const navigation = useNavigation();
  const photo = job.photos.findLast(
    each => getStepNumber(each.step) <= getStepNumber(step),
  );
  if (!photo) {
    return null;
  }
  return (
    <Pressable
      role="button"
      aria-label={t('photos.camera.lastPhoto')}
      onPress={() =>
        navigation.navigate('StepPhotos', {jobId: job.id, step: photo.step})
      }
      style={({pressed}) => pressed && styles.pressed}>
      <Thumbnail filePath={photo.filePath} style={styles.thumbnail} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: LARGE_TARGET_SIZE,
    height: LARGE_TARGET_SIZE,
    borderWidth: 2,
    borderColor: PHOTO_COLORS.text,
  },
  pressed: {opacity: 0.7},
});

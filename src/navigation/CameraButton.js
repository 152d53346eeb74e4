import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import {Pressable, StyleSheet} from 'react-native';
import {useText} from '../languages/useText';
import {useGetCurrentJobQuery} from '../store/jobsApi';
import {RADII} from '../theme/metrics';
import {PALETTES, PHOTO_COLORS} from '../theme/palettes';

/** Opens the camera for the current job, or New job when there is none. */
export function CameraButton() {
  const {t} = useText();
  const navigation = useNavigation();
  const {data: job, isLoading} = useGetCurrentJobQuery();

  function openCamera() {
    if (job) {
      navigation.navigate('Camera', {jobId: job.id});
    } else {
      navigation.navigate('NewJob', {});
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={t('tabs.camera')}
      disabled={isLoading}
      onPress={openCamera}
      style={({pressed}) => [styles.button, pressed && styles.pressed]}>
      <Camera size={28} color={PALETTES.dark.onAccent} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 68,
    height: 68,
    marginTop: -20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: PHOTO_COLORS.text,
    borderRadius: RADII.pill,
    backgroundColor: PALETTES.dark.accent,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  },
  pressed: {transform: [{scale: 0.94}]},
});

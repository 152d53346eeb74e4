import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {ScrollBody} from '../../../components/Screen';
import {useAdapters} from '../../../hooks/AppContext';
import {useText} from '../../../languages/useText';

/** Leads to the library when the camera is denied or has failed. */
export function CameraUnavailable({camera, isPicking, onLibraryPress}) {
  const {t} = useText();
  const {permissions} = useAdapters();
  const isDenied = camera.status === 'denied';
  return (
    <ScrollBody style={styles.body}>
      <EmptyState
        icon={CameraOff}
        tone="warning"
        title={t(
          isDenied ? 'photos.camera.deniedTitle' : 'photos.camera.failedTitle',
        )}
        message={t(
          isDenied
            ? 'photos.camera.deniedMessage'
            : 'photos.camera.failedMessage',
        )}>
        <Button
          icon={Images}
          label={t('photos.chooseFromLibrary')}
          isBusy={isPicking}
          onPress={onLibraryPress}
        />
        <Button
          variant="outline"
          label={t(isDenied ? 'common.openSettings' : 'common.retry')}
          onPress={isDenied ? permissions.openSettings : camera.restartCamera}
        />
      </EmptyState>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  body: {paddingHorizontal: 0, paddingBottom: 0},
});

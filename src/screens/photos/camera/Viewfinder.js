import Images from 'lucide-react-native/icons/images';
import Layers from 'lucide-react-native/icons/layers';
import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {useAdapters} from '../../../hooks/AppContext';
import {usePhotoUri} from '../../../hooks/usePhotoUri';
import {useText} from '../../../languages/useText';
import {SPACING} from '../../../theme/metrics';
import {RunningTimerChip} from '../../jobs/RunningTimers';
import {FailedShotsNotice} from '../FailedShotsNotice';
import {RoundButton} from '../RoundButton';
import {SiteLabel} from './SiteLabel';

/** The live picture. `overlayPhoto` can be laid over it, and `children` sit at its top. */
export function Viewfinder({
  job,
  camera,
  overlayPhoto,
  isPicking,
  onLibraryPress,
  children,
}) {
  const {t} = useText();
  const {CameraView} = useAdapters().components;
  const [isOverlayOn, setIsOverlayOn] = useState(true);
  const overlayUri = usePhotoUri(overlayPhoto?.filePath);
  const hasOverlay = Boolean(overlayUri) && isOverlayOn;
  return (
    <View style={styles.viewfinder}>
      {camera.status !== 'requesting' && (
        <CameraView {...camera.viewProps} style={styles.layer} />
      )}
      {hasOverlay && (
        <View style={[styles.layer, styles.overlay]}>
          <Image
            accessible
            aria-label={t('terms.step.before_cleaning')}
            role="img"
            source={{uri: overlayUri}}
            // An upright photo has the camera's own frame, which is never cropped.
            resizeMode={
              overlayPhoto.height > overlayPhoto.width ? 'contain' : 'cover'
            }
            style={styles.layer}
          />
        </View>
      )}
      {camera.isCapturing && (
        <View style={[styles.layer, styles.captureFrame]} />
      )}
      <View style={styles.top}>
        {children}
        <RunningTimerChip jobId={job.id} />
        {hasOverlay && (
          <Badge
            tone="warning"
            icon={Layers}
            label={t('photos.camera.overlayHint')}
          />
        )}
      </View>
      <FailedShotsNotice job={job} style={styles.notice} />
      <View style={styles.bottom}>
        <SiteLabel job={job} />
        <View style={styles.buttons}>
          {overlayUri && (
            <RoundButton
              icon={Layers}
              label={t('photos.camera.overlay')}
              isOn={isOverlayOn}
              onPress={() => setIsOverlayOn(!isOverlayOn)}
            />
          )}
          <RoundButton
            icon={Images}
            label={t('photos.chooseFromLibrary')}
            isBusy={isPicking}
            onPress={onLibraryPress}
          />
        </View>
      </View>
    </View>
  );
}

// Only the controls take touches; the rest reach the camera, to focus and zoom.
const styles = StyleSheet.create({
  viewfinder: {flex: 1, overflow: 'hidden'},
  layer: {position: 'absolute', width: '100%', height: '100%'},
  overlay: {opacity: 0.35, pointerEvents: 'none'},
  captureFrame: {backgroundColor: 'rgba(0, 0, 0, 0.5)', pointerEvents: 'none'},
  top: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  bottom: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  notice: {marginHorizontal: SPACING.md},
  buttons: {gap: SPACING.sm},
});

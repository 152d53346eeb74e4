import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../../theme/metrics';
import {PHOTO_COLORS} from '../../../theme/palettes';
import {CameraUnavailable} from './CameraUnavailable';
import {ShutterButton} from './ShutterButton';
import {Viewfinder} from './Viewfinder';

const FRAME_ASPECT_RATIO = 3 / 4;

/** The camera's frame. `leading` and `trailing` flank the shutter; other props go to `Viewfinder`. */
export function CameraLayout({
  camera,
  header,
  leading,
  trailing,
  isSaving = false,
  onShutterPress,
  ...viewfinderProps
}) {
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const isUnavailable =
    camera.status === 'denied' || camera.status === 'failed';
  return (
    <View
      style={[
        styles.screen,
        {paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      {header}
      {isUnavailable ? (
        <CameraUnavailable camera={camera} {...viewfinderProps} />
      ) : (
        <View style={styles.body}>
          <View style={[styles.frame, {maxHeight: width / FRAME_ASPECT_RATIO}]}>
            <Viewfinder camera={camera} {...viewfinderProps} />
          </View>
        </View>
      )}
      <View style={styles.controls}>
        <View style={styles.side}>{leading}</View>
        {!isUnavailable && (
          <ShutterButton
            isDisabled={camera.status !== 'ready'}
            isBusy={isSaving}
            onPress={onShutterPress}
          />
        )}
        <View style={styles.side}>{trailing}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: PHOTO_COLORS.background},
  body: {flex: 1, justifyContent: 'center', paddingTop: SPACING.md},
  frame: {flex: 1},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  side: {alignItems: 'center', minWidth: 72},
});

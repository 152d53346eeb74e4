import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {Image, StyleSheet, View} from 'react-native';

export function createCameraView(camera) {
  return function CameraView({
    isActive,
    isTorchOn,
    subject,
    onReady,
    style,
    ref,
  }) {
    useImperativeHandle(ref, () => ({capturePhoto: camera.capturePhoto}), []);

    const reportReady = useEffectEvent(() => onReady?.({hasTorch: true}));
    useEffect(() => {
      if (isActive) {
        reportReady();
      }
    }, [isActive]);

    return (
      <View style={[styles.viewfinder, style]}>
        {isActive && (
          <Image
            source={{uri: `/pictures/${subject}`}}
            style={[styles.picture, !isTorchOn && styles.unlitPicture]}
          />
        )}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  viewfinder: {backgroundColor: '#000000', overflow: 'hidden'},
  picture: {position: 'absolute', width: '100%', height: '100%'},
  unlitPicture: {opacity: 0.85},
});

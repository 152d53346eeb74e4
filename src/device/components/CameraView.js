import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';

// Five megapixels exceed the stored size and keep the shutter fast.
const PHOTO_OPTIONS = {
  containerFormat: 'jpeg',
  targetResolution: CommonResolutions.QHD_4_3,
};

function useIsInForeground() {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}

export function CameraView({
  isActive,
  isTorchOn,
  onReady,
  onError,
  style,
  ref,
}) {
  const cameraRef = useRef(null);
  const photoOutput = usePhotoOutput(PHOTO_OPTIONS);
  const isInForeground = useIsInForeground();
  const [isTorchAvailable, setIsTorchAvailable] = useState(false);
  const shouldRun = isActive && isInForeground;
  const torchMode = isTorchOn ? 'on' : 'off';

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const {filePath} = await photoOutput.capturePhotoToFile(
          {flashMode: 'off'},
          {},
        );
        return filePath;
      },
    }),
    [photoOutput],
  );

  function handleStarted() {
    const hasTorch = cameraRef.current?.controller?.device.hasTorch ?? false;
    setIsTorchAvailable(hasTorch);
    onReady?.({hasTorch});
  }

  return (
    <Camera
      ref={cameraRef}
      device="back"
      outputs={[photoOutput]}
      isActive={shouldRun}
      // Setting any mode fails on a stopped session or without a torch.
      torchMode={shouldRun && isTorchAvailable ? torchMode : undefined}
      // The preview shows the whole frame that the photo will hold.
      resizeMode="contain"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={handleStarted}
      onStopped={() => setIsTorchAvailable(false)}
      onError={onError}
      style={style}
    />
  );
}

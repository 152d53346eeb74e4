import {useImperativeHandle, useRef, useState} from 'react';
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
  const [isTorchAvailable, setIsTorchAvailable] = useState(false);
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
      isActive={isActive}
      // Setting any mode fails on a stopped session or without a torch.
      torchMode={isActive && isTorchAvailable ? torchMode : undefined}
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

import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useAppStateChange} from '../../../hooks/useAppStateChange';
import {usePermission} from '../../../hooks/usePermission';

/**
 * Runs a `CameraView` that receives `viewProps`. `status` is `'requesting'`,
 * `'denied'`, `'starting'`, `'ready'` or `'failed'`.
 */
export function useCamera(subject) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const permission = usePermission('camera');
  const cameraRef = useRef(null);
  const [session, setSession] = useState({status: 'starting'});
  const [isInForeground, setIsInForeground] = useState(true);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [captures, setCaptures] = useState([]);
  const isCapturing = captures.length > 0;

  useAppStateChange(setIsInForeground);
  // Stopping the camera would abort the captures that it has not delivered.
  usePreventRemove(isCapturing, async ({data}) => {
    await Promise.allSettled(captures);
    navigation.dispatch(data.action);
  });

  /** Starts a capture at once, and resolves the path of its temporary file. */
  function capturePhoto() {
    const capture = cameraRef.current.capturePhoto({subject});
    setCaptures(current => [...current, capture]);
    return capture.finally(() =>
      setCaptures(current => current.filter(each => each !== capture)),
    );
  }

  const permissionStatus = permission === null ? 'requesting' : 'denied';
  const status = permission === 'granted' ? session.status : permissionStatus;
  return {
    status,
    hasTorch: status === 'ready' && session.hasTorch,
    isTorchOn,
    isCapturing,
    capturePhoto,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    restartCamera: () => setSession({status: 'starting'}),
    viewProps: {
      ref: cameraRef,
      subject,
      isTorchOn,
      isActive: isInForeground && (isFocused || isCapturing),
      onReady: ({hasTorch}) => setSession({status: 'ready', hasTorch}),
      onError: () => setSession({status: 'failed'}),
    },
  };
}

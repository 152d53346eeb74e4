import './support/nitroModules';

import {render, waitFor} from '@testing-library/react-native';
import {createRef} from 'react';
import {VisionCamera} from 'react-native-vision-camera';

import {CameraView} from '../../src/device/components/CameraView';

function installNativeCamera({hasTorch}) {
  const subscription = {remove() {}};
  const listeners = {};
  const controller = {
    device: {hasTorch},
    configure: async () => {},
    setTorchMode: jest.fn().mockResolvedValue(),
    addSubjectAreaChangedListener: () => subscription,
  };
  const createRegistration = name => listener => {
    listeners[name] = listener;
    return subscription;
  };
  const session = {
    configure: jest.fn().mockResolvedValue([controller]),
    start: jest.fn(async () => listeners.started()),
    stop: jest.fn(async () => listeners.stopped()),
    addOnStartedListener: createRegistration('started'),
    addOnStoppedListener: createRegistration('stopped'),
    addOnErrorListener: createRegistration('error'),
  };
  Object.assign(VisionCamera, {
    createCameraSession: async () => session,
    createPhotoOutput: jest.fn(() => ({
      capturePhotoToFile: async () => ({filePath: '/tmp/photo.jpg'}),
    })),
    createPreviewOutput: () => ({}),
    createTapToFocusGestureController: () => ({}),
    createZoomGestureController: () => ({}),
    createOrientationManager: () => ({
      startOrientationUpdates() {},
      stopOrientationUpdates() {},
    }),
  });
  return {controller, session};
}

async function renderRunningCamera({hasTorch = true, ...props} = {}) {
  const nativeCamera = installNativeCamera({hasTorch});
  const onReady = jest.fn();
  const view = render(<CameraView isActive onReady={onReady} {...props} />);
  await waitFor(() => expect(onReady).toHaveBeenCalled());
  return {...nativeCamera, onReady, view};
}

test.each([true, false])('onReady reports hasTorch %s', async hasTorch => {
  const {onReady} = await renderRunningCamera({hasTorch});
  expect(onReady).toHaveBeenCalledWith({hasTorch});
});

test('capturePhoto resolves the path of a JPEG', async () => {
  const ref = createRef();
  await renderRunningCamera({ref});
  expect(await ref.current.capturePhoto({subject: 'defect'})).toBe(
    '/tmp/photo.jpg',
  );
  expect(VisionCamera.createPhotoOutput.mock.lastCall[0].containerFormat).toBe(
    'jpeg',
  );
});

test('the torch turns on once the session runs', async () => {
  const {controller} = await renderRunningCamera({isTorchOn: true});
  await waitFor(() =>
    expect(controller.setTorchMode.mock.calls).toEqual([['on']]),
  );
});

test('a camera without a torch is never given a torch mode', async () => {
  const {controller} = await renderRunningCamera({
    hasTorch: false,
    isTorchOn: true,
  });
  expect(controller.setTorchMode).not.toHaveBeenCalled();
});

test('a render does not reconfigure the session', async () => {
  const {session, view} = await renderRunningCamera();
  await view.rerenderAsync(
    <CameraView isActive isTorchOn onReady={() => {}} />,
  );
  expect(session.configure).toHaveBeenCalledTimes(1);
});

test('the session stops when isActive turns false', async () => {
  const {session, view} = await renderRunningCamera();
  session.stop.mockClear();
  await view.rerenderAsync(<CameraView isActive={false} />);
  expect(session.stop).toHaveBeenCalledTimes(1);
});

test('a configuration failure reaches onError', async () => {
  const error = new Error('No back camera');
  installNativeCamera({
    hasTorch: false,
  }).session.configure.mockRejectedValueOnce(error);
  const onError = jest.fn();
  render(<CameraView isActive onError={onError} />);
  await waitFor(() => expect(onError).toHaveBeenCalledWith(error));
});

import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {StatusBar} from 'react-native';
import {STEPS} from '../../../src/domain/enums';
import {listPhotoFiles, writeLibraryImage} from '../../support/photos';
import {
  findButton,
  holdCalls,
  openGuidedCamera,
  openJobSegment,
  pressShutter,
  readStoredJob,
  renderPhotoJob,
} from '../../support/photoScreens';
import {changeAppState, pressControl} from '../../support/renderApp';

function getCameraProps() {
  return screen.getByTestId('camera-view', {includeHiddenElements: true}).props;
}

function findSelectedTab(name) {
  return screen.findByRole('tab', {name, selected: true});
}

describe('guidance', () => {
  test('the raised button opens the camera at the next missing step', async () => {
    await renderPhotoJob({steps: ['before_cleaning', 'sediment_removal']});

    await openGuidedCamera();

    expect(await findButton('Step 2 of 11, Draining')).toBeOnTheScreen();
  });

  test('a shot advances past the steps that have a photo, before it is saved', async () => {
    const {adapters} = await renderPhotoJob({steps: ['draining']});
    await openGuidedCamera();
    const releaseSaves = holdCalls(adapters.imageProcessor, 'resizeImage');

    await pressShutter();

    expect(
      await findButton('Step 3 of 11, Sediment removal'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Saving Before cleaning')).toBeOnTheScreen();
    releaseSaves();
    await screen.findByText('Before cleaning saved');
  });

  test('eleven quick shutter presses give eleven photos on the right steps', async () => {
    const app = await renderPhotoJob();
    const capturePhoto = jest.spyOn(app.adapters.camera, 'capturePhoto');
    await openGuidedCamera();

    await pressShutter(11);

    await findSelectedTab('Chemicals');
    const {photos} = await readStoredJob(app);
    expect(photos.map(photo => photo.step)).toEqual(STEPS);
    expect(capturePhoto.mock.calls.map(([{subject}]) => subject)).toEqual(
      STEPS,
    );
  });

  test('the last step returns to Steps when a skipped step is still missing', async () => {
    await renderPhotoJob({steps: STEPS.slice(1, -1)});
    await openGuidedCamera();

    await pressControl('Skip');
    await pressShutter();

    expect(
      await findButton('Step 1: Before cleaning, Missing'),
    ).toBeOnTheScreen();
  });

  test('One more adds a further photo to the step just shot, and stays there', async () => {
    await renderPhotoJob();
    await openGuidedCamera();
    await pressShutter();
    await screen.findByText('Before cleaning saved');

    await pressControl('One more');
    await pressShutter();

    await screen.findByText('Before cleaning saved');
    await pressControl('Step 1 of 11, Before cleaning');
    expect(
      await screen.findByRole('radio', {name: '1. Before cleaning, 2 photos'}),
    ).toBeOnTheScreen();
  });

  test('Undo of a shot that is still saving deletes it and returns to its step', async () => {
    const {adapters} = await renderPhotoJob();
    await openJobSegment('Steps');
    await pressControl('Shoot step 1: Before cleaning');
    const releaseSaves = holdCalls(adapters.imageProcessor, 'resizeImage');
    const deletePath = jest.spyOn(adapters.fileSystem, 'deletePath');
    await pressShutter();

    await pressControl('Undo');
    releaseSaves();

    await findButton('Step 1 of 11, Before cleaning');
    await waitFor(() =>
      expect(deletePath).toHaveBeenCalledWith(
        expect.stringContaining('/photos/'),
      ),
    );
    await pressControl('Close');
    expect(
      await findButton('Step 1: Before cleaning, Missing'),
    ).toBeOnTheScreen();
    expect(listPhotoFiles(adapters)).toEqual([]);
  });

  test('a shot right after Undo advances again', async () => {
    await renderPhotoJob();
    await openGuidedCamera();
    await pressShutter();

    await pressControl('Undo');
    await pressShutter();

    await screen.findByText('Before cleaning saved');
    expect(screen.getByText('Step 2 of 11')).toBeOnTheScreen();
  });

  test('After cleaning shows the before photo until the overlay is switched off', async () => {
    await renderPhotoJob({steps: ['before_cleaning']});
    await openGuidedCamera();
    await pressControl('Step 2 of 11, Draining');
    await pressControl(/^10\. After cleaning/, 'radio');
    await screen.findByRole('img', {name: 'Before cleaning'});

    await pressControl('Before photo overlay', 'switch');

    expect(screen.queryByRole('img', {name: 'Before cleaning'})).toBeNull();
  });
});

test('a running disinfection timer shows over the camera', async () => {
  await renderPhotoJob({
    async prepareJob(services, adapters, jobId) {
      const {chemicalUses} = await services.jobs.getJob(jobId);
      await services.jobEntries.startTimer({jobId, useId: chemicalUses[0].id});
    },
  });

  await openGuidedCamera();

  expect(await screen.findByRole('timer')).toHaveTextContent(
    /^First disinfection/,
  );
});

describe('failures', () => {
  test('full storage says so, returns to the step and leaves no file', async () => {
    const {adapters} = await renderPhotoJob();
    await openGuidedCamera();
    adapters.fileSystem.setFreeByteCount(0);

    await pressShutter();

    await screen.findByText(/^Storage full/);
    await screen.findByText('Not saved: Before cleaning');
    expect(await findButton('Step 1 of 11, Before cleaning')).toBeOnTheScreen();
    expect(listPhotoFiles(adapters)).toEqual([]);
  });

  test('a save that fails after the camera has closed is shown, and its step is missing again', async () => {
    const {adapters} = await renderPhotoJob();
    await openJobSegment('Steps');
    await pressControl('Shoot step 1: Before cleaning');
    const releaseSaves = holdCalls(adapters.imageProcessor, 'resizeImage');
    await pressShutter();
    await pressControl('Close');
    await findButton('Step 1: Before cleaning, Saving');

    adapters.fileSystem.setFreeByteCount(0);
    releaseSaves();

    await screen.findByText(/^Storage full/);
    expect(
      await findButton('Step 1: Before cleaning, Missing'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Not saved: Before cleaning')).toBeOnTheScreen();
  });

  test('a failure among quick shots ends on Steps, naming the step', async () => {
    const {adapters} = await renderPhotoJob({steps: STEPS.slice(0, -2)});
    jest
      .spyOn(adapters.camera, 'capturePhoto')
      .mockRejectedValueOnce(new Error('Session closed'));
    await openGuidedCamera();

    await pressShutter(2);

    await findSelectedTab('Steps');
    expect(screen.getByText('Not saved: After cleaning')).toBeOnTheScreen();
  });

  test('a successful retake clears the failure', async () => {
    const {adapters} = await renderPhotoJob();
    jest
      .spyOn(adapters.camera, 'capturePhoto')
      .mockRejectedValueOnce(new Error('Session closed'));
    await openGuidedCamera();
    await pressShutter();
    await screen.findByText('Not saved: Before cleaning');
    await findButton('Step 1 of 11, Before cleaning');

    await pressShutter();

    await screen.findByText('Before cleaning saved');
    expect(screen.queryByText(/^Not saved/)).toBeNull();
  });

  test('a camera error offers the library and a retry', async () => {
    await renderPhotoJob();
    await openGuidedCamera();
    fireEvent(
      await screen.findByTestId('camera-view'),
      'error',
      new Error('Camera in use'),
    );
    await findButton('Choose from library');

    await pressControl('Retry');

    expect(
      await screen.findByRole('button', {name: 'Take photo', disabled: false}),
    ).toBeOnTheScreen();
  });
});

describe('a denied camera', () => {
  async function openDeniedCamera() {
    const app = await renderPhotoJob();
    app.adapters.permissions.setPermission('camera', 'blocked');
    await openGuidedCamera();
    await screen.findByText('The camera is turned off');
    return app;
  }

  test('links to the settings', async () => {
    const {adapters} = await openDeniedCamera();

    await pressControl('Open settings');

    expect(adapters.permissions.settingsOpenCount).toBe(1);
  });

  test('takes photos from the library, and advances', async () => {
    const app = await openDeniedCamera();
    const path = await writeLibraryImage(app.device);
    app.adapters.photoLibrary.queuePhotos([{path}, {path}]);

    await pressControl('Choose from library');

    await findButton('Step 2 of 11, Draining');
    expect((await readStoredJob(app)).photos).toMatchObject([
      {step: 'before_cleaning'},
      {step: 'before_cleaning'},
    ]);
  });

  test('starts once it has been allowed in the settings', async () => {
    const {adapters} = await openDeniedCamera();

    changeAppState('background');
    adapters.permissions.setPermission('camera', 'granted');
    changeAppState('active');

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });
});

describe('the camera session', () => {
  test('follows the torch switch', async () => {
    await renderPhotoJob();
    await openGuidedCamera();

    await pressControl('Torch', 'switch');

    expect(getCameraProps().isTorchOn).toBe(true);
  });

  test('stops in the background', async () => {
    await renderPhotoJob();
    await openGuidedCamera();
    await screen.findByTestId('camera-view');

    changeAppState('background');

    expect(getCameraProps().isActive).toBe(false);
  });

  test('stops while the viewer covers it', async () => {
    await renderPhotoJob({steps: ['before_cleaning']});
    await openGuidedCamera();
    await screen.findByTestId('camera-view');

    await pressControl('View the last photo');

    await findButton('Crop');
    expect(getCameraProps().isActive).toBe(false);
  });

  test('stays open until a started capture has arrived', async () => {
    const {adapters} = await renderPhotoJob();
    const releaseCaptures = holdCalls(adapters.camera, 'capturePhoto');
    await openJobSegment('Steps');
    await pressControl('Shoot step 1: Before cleaning');
    await pressShutter();

    await pressControl('Close');

    expect(screen.getByTestId('camera-view').props.isActive).toBe(true);
    releaseCaptures();
    await findButton('Step 1: Before cleaning, 1 photo');
  });

  test('has a light status bar in the light theme', async () => {
    await renderPhotoJob();
    await openGuidedCamera();
    await screen.findByTestId('camera-view');

    const barStyles = screen
      .UNSAFE_getAllByType(StatusBar)
      .map(bar => bar.props.barStyle);

    expect(barStyles).toEqual(['dark-content', 'light-content']);
  });
});

import fs from 'node:fs';
import {fireEvent, screen} from '@testing-library/react-native';
import {writeLibraryImage} from '../../support/photos';
import {
  findButton,
  holdCalls,
  openJobSegment,
  pressShutter,
  readStoredJob,
  renderPhotoJob,
} from '../../support/photoScreens';
import {openRegisterPath} from '../../support/registerScreens';
import {pressControl} from '../../support/renderApp';

async function openTile(name) {
  await openJobSegment('Steps');
  await pressControl(name);
}

async function queueLibraryPhoto({device, adapters}, count = 1) {
  const path = await writeLibraryImage(device);
  adapters.photoLibrary.queuePhotos(
    Array.from({length: count}, () => ({path})),
  );
}

/** Gives the editor room to show a 4:3 photo at 400 by 300. */
async function layOutEditor() {
  const layout = {width: 480, height: 600};
  fireEvent(await screen.findByTestId('crop-stage'), 'layout', {
    nativeEvent: {layout},
  });
}

describe('a single shot', () => {
  test('is offered for cropping, which is optional', async () => {
    await renderPhotoJob();
    await openTile('Step 6: Rewash, Missing');
    await pressShutter();

    await pressControl('Use as it is');

    expect(await findButton('Step 6: Rewash, 1 photo')).toBeOnTheScreen();
  });

  test('from the library shows an unknown time, never that of the import', async () => {
    await queueLibraryPhoto(await renderPhotoJob());
    await openTile('Step 6: Rewash, Missing');
    await pressControl('Choose from library');
    await pressControl('Use as it is');

    await pressControl('Step 6: Rewash, 1 photo');

    expect(await screen.findByText('Time unknown')).toBeOnTheScreen();
  });

  test('is added to a step from the viewer, which then shows it', async () => {
    await renderPhotoJob({steps: ['rewash']});
    await openTile('Step 6: Rewash, 1 photo');

    await pressControl('Add a photo to this step');
    await pressShutter();
    await pressControl('Use as it is');

    expect(
      await screen.findByRole('radio', {name: 'Rewash, Photo 2 of 2'}),
    ).toBeChecked();
  });
});

test('several library photos return to Steps without the editor', async () => {
  await queueLibraryPhoto(await renderPhotoJob(), 3);
  await openTile('Step 6: Rewash, Missing');

  await pressControl('Choose from library');

  expect(await findButton('Step 6: Rewash, 3 photos')).toBeOnTheScreen();
});

test('a job cannot be completed while library photos are being saved', async () => {
  const app = await renderPhotoJob();
  await queueLibraryPhoto(app, 2);
  const releaseCalls = holdCalls(app.adapters.fileSystem, 'readFileHead');
  await openTile('Step 6: Rewash, Missing');
  await pressControl('Choose from library');
  await pressControl('Close');

  await pressControl('Finish', 'tab');

  expect(
    await screen.findByRole('button', {name: 'Complete job', busy: true}),
  ).toBeDisabled();
  releaseCalls();
  await screen.findByRole('button', {name: 'Complete job', busy: false});
});

test('a picker error is shown', async () => {
  const {adapters} = await renderPhotoJob();
  jest
    .spyOn(adapters.photoLibrary, 'pickPhotos')
    .mockRejectedValue(new Error('No activity'));
  await openTile('Step 6: Rewash, Missing');

  await pressControl('Choose from library');

  expect(
    await screen.findByText(/^The photo library could not be read/),
  ).toBeOnTheScreen();
});

describe('the editor', () => {
  async function openEditor() {
    const app = await renderPhotoJob({steps: ['rewash']});
    await openTile('Step 6: Rewash, 1 photo');
    await pressControl('Crop');
    await layOutEditor();
    return app;
  }

  async function saveEdit(app) {
    await pressControl('Save');
    await findButton('Crop');
    return (await readStoredJob(app)).photos[0];
  }

  test('crops to a dragged corner', async () => {
    const app = await openEditor();
    const handle = screen.getByRole('slider', {name: 'Top left corner'});

    fireEvent(handle, 'responderGrant', {nativeEvent: {pageX: 40, pageY: 200}});
    fireEvent(handle, 'responderMove', {nativeEvent: {pageX: 140, pageY: 350}});

    expect(await saveEdit(app)).toMatchObject({width: 1200, height: 600});
  });

  test('rotates a quarter turn', async () => {
    const app = await openEditor();

    await pressControl('Rotate');

    expect(await saveEdit(app)).toMatchObject({width: 1200, height: 1600});
  });

  test('lets a screen reader move a corner, and Reset undoes it', async () => {
    await openEditor();
    const handle = screen.getByRole('slider', {name: 'Bottom right corner'});
    fireEvent(handle, 'accessibilityAction', {
      nativeEvent: {actionName: 'decrement'},
    });
    await findButton('Save');

    await pressControl('Reset');

    expect(await findButton('Use as it is')).toBeOnTheScreen();
  });

  test('asks before Back discards an edit', async () => {
    await openEditor();
    await pressControl('Rotate');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(await findButton('Save')).toBeOnTheScreen();
  });

  test('stays open with its edit when storage is full', async () => {
    const {adapters} = await openEditor();
    adapters.fileSystem.setFreeByteCount(0);
    await pressControl('Rotate');

    await pressControl('Save');

    await screen.findByText(/^Storage full/);
    expect(
      await screen.findByRole('button', {name: 'Save', disabled: false}),
    ).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  test("deletes a step's only photo after a confirmation, and the step is missing again", async () => {
    await renderPhotoJob({steps: ['rewash']});
    await openTile('Step 6: Rewash, 1 photo');

    await pressControl('Delete');
    await pressControl('Delete photo');

    expect(await findButton('Step 6: Rewash, Missing')).toBeOnTheScreen();
  });

  test('moves the selected photo to another step', async () => {
    await renderPhotoJob({steps: ['draining', 'rewash']});
    await openTile('Step 6: Rewash, 1 photo');
    await pressControl('Draining, Photo 1 of 2', 'radio');

    await pressControl('Move');
    await pressControl('9. Refill, Missing', 'radio');

    expect(
      await screen.findByRole('radio', {name: 'Refill, Photo 2 of 2'}),
    ).toBeChecked();
  });

  test('shows a placeholder for a missing file', async () => {
    await renderPhotoJob({
      steps: ['rewash'],
      async prepareJob(services, adapters, jobId) {
        const {photos} = await services.jobs.getJob(jobId);
        fs.rmSync(
          await services.photoStore.getAbsolutePath(photos[0].filePath),
        );
      },
    });

    await openTile('Step 6: Rewash, 1 photo');

    expect(await screen.findByText('Photo file not found')).toBeOnTheScreen();
  });

  test('has no tools in a completed job', async () => {
    await renderPhotoJob({
      steps: ['rewash'],
      prepareJob: (services, adapters, jobId) =>
        services.jobs.completeJob(jobId),
    });

    await openTile('Step 6: Rewash, 1 photo');

    await screen.findByRole('img', {name: 'Step 6: Rewash'});
    expect(
      screen.queryAllByRole('button', {name: /Crop|Move|Delete|Add a photo/}),
    ).toEqual([]);
  });
});

describe('a defect photo', () => {
  async function openDefect() {
    const fields = {description: 'Vent screen torn', severity: 'repair'};
    const app = await renderPhotoJob({
      prepareJob: (services, adapters, jobId) =>
        services.jobEntries.addDefect({jobId, fields}),
    });
    await openJobSegment('Inspection');
    await pressControl('Vent screen torn, Needs repair');
    return app;
  }

  test('is taken with the camera', async () => {
    await openDefect();

    await pressControl('Take photo');
    await screen.findByTestId('camera-view');
    await pressShutter();
    await pressControl('Use as it is');

    expect(await findButton('View the defect photo')).toBeOnTheScreen();
  });

  test('is removed in the viewer', async () => {
    await queueLibraryPhoto(await openDefect());
    await pressControl('Library');
    await pressControl('Use as it is');
    await pressControl('View the defect photo');

    await pressControl('Delete');
    await pressControl('Delete photo');

    expect(await findButton('Library')).toBeOnTheScreen();
  });
});

test('a seal is picked, offered for cropping and removed', async () => {
  const app = await renderPhotoJob({
    prepareJob: services =>
      services.firm.saveFirm({name: 'Sample Tank Service'}),
  });
  await queueLibraryPhoto(app);
  await openRegisterPath('Firm profile');
  await pressControl('Choose seal image');
  await pressControl('Use as it is');

  await pressControl('Remove');
  await pressControl('Remove seal');

  expect(await findButton('Choose seal image')).toBeOnTheScreen();
});

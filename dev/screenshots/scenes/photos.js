import fs from 'node:fs';
import sharp from 'sharp';
import {STEPS} from '../../../src/domain/enums';

const SEAL_SVG = `<svg width="400" height="400" viewBox="0 0 40 40">
  <rect width="40" height="40" fill="#fff"/>
  <path d="M5 5h30v30H5zM10 11h8v18h-8zM10 20h8M23 11h7v7h-7zM23 23h7M26.5 23v7" fill="none" stroke="#c22" stroke-width="1.6"/>
</svg>`;

function pressButton({page}, name) {
  return page.getByRole('button', {name}).click();
}

function openGuidedCamera(preview) {
  return pressButton(preview, preview.t('tabs.camera'));
}

async function takeShot(preview) {
  await openGuidedCamera(preview);
  await pressButton(preview, preview.t('photos.takePhoto'));
}

async function openViewer(preview) {
  await openGuidedCamera(preview);
  await pressButton(preview, preview.t('photos.camera.lastPhoto'));
}

async function openEditor(preview) {
  await openViewer(preview);
  await pressButton(preview, preview.t('photos.viewer.edit'));
}

async function dragCorner({page, t, waitUntilIdle}, corner, {dx, dy}) {
  await waitUntilIdle();
  const name = t(`photos.editor.corner.${corner}`);
  const {x, y, width, height} = await page
    .getByRole('slider', {name})
    .boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, {steps: 4});
  await page.mouse.up();
}

async function deleteStepFile({services}) {
  const {photos} = await services.jobs.getCurrentJob();
  const {filePath} = photos.find(photo => photo.step === 'first_disinfection');
  fs.rmSync(await services.photoStore.getAbsolutePath(filePath));
}

async function openSegment({page, t}, segment) {
  await page.getByRole('tab', {name: t('tabs.Jobs')}).click();
  await page
    .getByRole('button', {
      name: new RegExp(`, ${t('terms.jobStatus.in_progress')}$`),
    })
    .last()
    .click();
  await page.getByRole('tab', {name: t(`jobs.segment.${segment}`)}).click();
}

async function addDefects({services, adapters}) {
  const {id: jobId} = await services.jobs.getCurrentJob();
  const addDefect = (description, severity) =>
    services.jobEntries.addDefect({jobId, fields: {description, severity}});
  const id = await addDefect('Vent screen torn', 'repair');
  await services.photos.setCameraPhoto({
    owner: {type: 'defect', id, jobId},
    capturePhoto: () => adapters.camera.capturePhoto({subject: 'defect'}),
  });
  await addDefect('', 'monitor');
}

async function addSeal({services, adapters}) {
  const path = `${adapters.fileSystem.cacheDirectory}/seal.jpg`;
  await sharp(Buffer.from(SEAL_SVG)).toFile(path);
  const {id} = await services.firm.getFirm();
  await services.photos.setLibraryPhoto({
    owner: {type: 'seal', id},
    photo: {path},
  });
}

async function startTimer({services}) {
  const {id: jobId, chemicalUses} = await services.jobs.getCurrentJob();
  await services.jobEntries.startTimer({jobId, useId: chemicalUses[1].id});
}

export const scenes = [
  {name: 'photos-steps', openScene: preview => openSegment(preview, 'steps')},
  {
    name: 'photos-defect',
    options: {prepareData: addDefects},
    async openScene(preview) {
      await openSegment(preview, 'inspection');
      await preview.page
        .getByRole('button', {name: preview.t('photos.library')})
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'photos-seal',
    options: {prepareData: addSeal},
    async openScene(preview) {
      await preview.page
        .getByRole('tab', {name: preview.t('tabs.Registers')})
        .click();
      await pressButton(preview, preview.t('registers.firm.title'));
      await preview.page
        .getByText(preview.t('photos.seal.hint'))
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'photos-camera',
    options: {prepareData: startTimer},
    async openScene(preview) {
      await takeShot(preview);
      await preview.page
        .getByRole('switch', {name: preview.t('photos.camera.torch')})
        .click();
      await preview.page
        .getByText(
          preview.t('photos.camera.savedStep', {
            step: preview.t('terms.step.rewash'),
          }),
        )
        .waitFor();
    },
  },
  {
    name: 'photos-camera-overlay',
    options: {data: 'longNames'},
    async openScene(preview) {
      const {page, t} = preview;
      await openGuidedCamera(preview);
      await pressButton(
        preview,
        t('photos.camera.progress', {number: 6, stepCount: STEPS.length}),
      );
      await page
        .getByRole('radio', {name: t('terms.step.after_cleaning')})
        .click();
    },
  },
  {
    name: 'photos-camera-denied',
    options: {arePermissionsDenied: true},
    openScene: openGuidedCamera,
  },
  {
    name: 'photos-camera-storage-full',
    options: {isStorageFull: true},
    async openScene(preview) {
      await takeShot(preview);
      await preview.page
        .getByText(preview.t('photos.notSavedMessage'))
        .waitFor();
    },
  },
  {name: 'photos-viewer', openScene: openViewer},
  {
    name: 'photos-viewer-missing-file',
    options: {prepareData: deleteStepFile},
    openScene: openViewer,
  },
  {
    name: 'photos-viewer-move',
    async openScene(preview) {
      await openViewer(preview);
      await pressButton(preview, preview.t('photos.viewer.move'));
    },
  },
  {
    name: 'photos-editor',
    async openScene(preview) {
      await openEditor(preview);
      await pressButton(preview, preview.t('photos.editor.rotate'));
      await dragCorner(preview, 'topLeft', {dx: 50, dy: 70});
    },
  },
];

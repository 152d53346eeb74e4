import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {tapButton, tapControl} from '../../dev/flows/controls';
import {JOB_OPTIONS, startDueJob} from '../../dev/flows/dueTankFlows';
import {completeJob, openCamera, shareReport} from '../../dev/flows/jobActions';
import {drawQuadrants} from '../support/photos';
import {findLines, readReportLines} from './reportText';
import {setUpPreview} from './setUpPreview';

const session = setUpPreview();
let pdfPath;

async function writeLandscapePhoto() {
  const {cacheDirectory} = session.getAdapters().fileSystem;
  const photoPath = path.join(cacheDirectory, 'library.jpg');
  const image = await drawQuadrants({width: 800, height: 600});
  await image
    .withExif({IFD2: {DateTimeOriginal: '2026:06:15 08:12:00'}})
    .toFile(photoPath);
  return photoPath;
}

async function getCornerCenter(corner) {
  const {page, t} = session;
  const {x, y, width, height} = await page
    .getByRole('slider', {name: t(`photos.editor.corner.${corner}`)})
    .boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

async function cropToRightHalf() {
  const {mouse} = session.page;
  await getCornerCenter('topLeft');
  await session.waitUntilIdle();
  const left = await getCornerCenter('topLeft');
  const right = await getCornerCenter('topRight');
  await mouse.move(left.x, left.y);
  await mouse.down();
  await mouse.move((left.x + right.x) / 2, left.y, {steps: 20});
  await mouse.up();
  await tapButton(session, 'common.save');
}

function listImageAspectRatios() {
  return execFileSync('pdfimages', ['-list', pdfPath], {encoding: 'utf8'})
    .split('\n')
    .map(line => line.match(/ image +(\d+) +(\d+)/))
    .filter(Boolean)
    .map(([, width, height]) => width / height);
}

beforeAll(async () => {
  await session.installApp(JOB_OPTIONS);
  await startDueJob(session);
  await openCamera(session);
  await session.chooseFiles([await writeLandscapePhoto()], () =>
    tapButton(session, 'photos.chooseFromLibrary'),
  );
  await cropToRightHalf();
  await tapControl(session, 'button', session.t('common.close'));
  await completeJob(session, {hasFindings: true});
  await tapButton(session, 'jobs.completed.generatePdf');
  pdfPath = (await shareReport(session)).path;
});

test('a cropped library photo prints the time of its EXIF data', () => {
  expect(findLines(readReportLines(pdfPath), 'Step 1 ·', 4)).toEqual([
    'Step 1 · Photo 1',
    'Before cleaning',
    'Receiving tank',
    '2026-06-15 08:12',
  ]);
});

test('the report holds the 2:3 crop instead of the 4:3 original', () => {
  const ratios = listImageAspectRatios();
  expect(ratios).not.toHaveLength(0);
  expect(ratios).toEqual(ratios.map(() => expect.closeTo(2 / 3, 1)));
});

test('the app raises no page error and no console error', () => {
  expect([...session.pageErrors, ...session.consoleErrors]).toEqual([]);
});

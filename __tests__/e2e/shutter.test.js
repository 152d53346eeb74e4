import {JOB_OPTIONS, startDueJob} from '../../dev/flows/dueTankFlows';
import {
  openCamera,
  openSegment,
  waitForCameraToClose,
} from '../../dev/flows/jobActions';
import {STEPS} from '../../src/domain/enums';
import {setUpPreview} from './setUpPreview';

const session = setUpPreview();

test('eleven shutter clicks in quick succession give each step one photo', async () => {
  const {page, t} = session;
  await session.installApp(JOB_OPTIONS);
  await startDueJob(session);
  await openCamera(session);
  const shutter = page.getByRole('button', {name: t('photos.takePhoto')});
  await shutter.click({trial: true});
  const {x, y, width, height} = await shutter.boundingBox();

  // Unlike a locator, the mouse does not wait for the shutter to be enabled.
  for (let index = 0; index < STEPS.length; index++) {
    await page.mouse.click(x + width / 2, y + height / 2);
  }

  await waitForCameraToClose(session);
  await openSegment(session, 'steps');
  await session.waitUntilIdle();
  const tileLabels = await page
    .getByRole('button', {name: /^Step \d+: /})
    .evaluateAll(tiles => tiles.map(tile => tile.getAttribute('aria-label')));
  expect(tileLabels).toEqual(
    STEPS.map(
      (step, index) => `Step ${index + 1}: ${t(`terms.step.${step}`)}, 1 photo`,
    ),
  );
});

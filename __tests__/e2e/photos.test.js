import {STEPS} from '../../src/domain/enums';
import {openPreview} from '../support/previewSession';
import {createDraftJob} from '../support/records';

let preview;
afterEach(() => preview.close());

test('eleven quick clicks on the shutter give each step one photo', async () => {
  preview = await openPreview({
    data: 'fresh',
    now: '2027-01-10T10:00:00',
    prepareData: ({services}) => createDraftJob(services),
  });
  const {page} = preview;
  await page.getByRole('button', {name: 'Take the next photo'}).click();
  await page.getByRole('button', {name: 'Take photo', disabled: false}).hover();

  for (let index = 0; index < STEPS.length; index++) {
    await page.mouse.down();
    await page.mouse.up();
  }

  await page.getByRole('tab', {name: 'Chemicals', selected: true}).waitFor();
  await page.getByRole('tab', {name: 'Steps'}).click();
  const tiles = page.getByRole('button', {name: /^Step \d+: .*, 1 photo$/});
  await tiles.first().waitFor();
  expect(await tiles.count()).toBe(STEPS.length);
  expect([...preview.pageErrors, ...preview.consoleErrors]).toEqual([]);
});

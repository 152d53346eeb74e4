import {screen} from '@testing-library/react-native';
import {TODAY} from '../support/device';
import {readPdfText} from '../support/previewPdf';
import {createDraftJob} from '../support/records';
import {pressControl, renderApp} from '../support/renderApp';
import {
  completeJobAndShareReport,
  openListedJob,
} from '../support/reportScreens';

// The store is the app's only network peer, and the PDF fake aborts every request.
async function seedOfflineJob(services, {billing}) {
  billing.configure({failure: 'error'});
  await createDraftJob(services);
}

test('acceptance check 4: offline, photos are shot and the PDF has their times', async () => {
  const {adapters} = await renderApp({seed: seedOfflineJob});
  await openListedJob();
  await pressControl('Steps', 'tab');
  await pressControl(/^Shoot step 1/);
  for (const [step, time] of [
    ['Before cleaning', '10:15'],
    ['Draining', '10:42'],
  ]) {
    adapters.clock.setNow(new Date(`${TODAY}T${time}:00`));
    await pressControl('Take photo');
    await screen.findByText(`${step} saved`);
  }
  await pressControl('Close');

  const text = readPdfText(await completeJobAndShareReport(adapters));

  expect(text).toMatch(/Before cleaning\s+Receiving tank\s+2027-01-10 10:15/);
  expect(text).toMatch(/Draining\s+Receiving tank\s+2027-01-10 10:42/);
});

import {screen} from '@testing-library/react-native';
import {readPdfText} from '../support/previewPdf';
import {createDraftJob} from '../support/records';
import {pressControl, renderApp} from '../support/renderApp';
import {
  completeJobAndShareReport,
  openListedJob,
} from '../support/reportScreens';

test('acceptance check 6: an empty tap-end chlorine prints a blank, not a pass', async () => {
  const {adapters} = await renderApp({
    seed: services => createDraftJob(services),
  });
  await openListedJob();
  await pressControl('Water', 'tab');
  await pressControl('Free chlorine 0.4', 'radio');
  await screen.findByText('Pass (≥ 0.1 mg/L)');

  const text = readPdfText(await completeJobAndShareReport(adapters));

  expect(text).toMatch(/Receiving tank +Elevated tank +Farthest tap\n/);
  expect(text).toMatch(/Residual chlorine +Free 0\.4 mg\/L\n/);
  expect(text).toMatch(/Result \(limit\) +Pass \(≥ 0\.1 mg\/L\)\n/);
});

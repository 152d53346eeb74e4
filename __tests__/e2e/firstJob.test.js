import {tapButton, tapRow} from '../../dev/flows/controls';
import {
  completeJob,
  openCamera,
  openSegment,
  pressShutter,
  recordDisinfections,
  recordSafety,
  recordWaterReading,
  shareReport,
  waitForSavedShot,
} from '../../dev/flows/jobActions';
import {STEPS} from '../../src/domain/enums';
import {readPdfInfo} from '../support/previewPdf';
import {addDisinfectant, fillFirstJob} from './firstJobSetup';
import {findLines, readReportLines} from './reportText';
import {setUpPreview} from './setUpPreview';

const WORK_DATE = '2026-06-15';
// Rewash has no photo. The app is killed after the first disinfection.
const TIMES_BEFORE_KILL = {
  before_cleaning: '09:05',
  draining: '09:20',
  sediment_removal: '09:45',
  interior_washing: '10:10',
  first_disinfection: '10:30',
};
const TIMES_AFTER_KILL = {
  finishing_disinfection: '11:15',
  final_wash: '11:50',
  refill: '12:05',
  after_cleaning: '12:40',
  accessory_inspection: '12:55',
};

const session = setUpPreview();
const requestUrls = [];
let pdfPath;
let lines;

async function takePhotos(timesByStep) {
  for (const [step, time] of Object.entries(timesByStep)) {
    await session.setControls({now: `${WORK_DATE}T${time}`});
    await session.waitUntilIdle();
    await pressShutter(session);
    // The last step closes the camera instead.
    if (step !== STEPS.at(-1)) {
      await waitForSavedShot(session, step);
    }
  }
}

async function startFirstJob() {
  await session.installApp({data: 'fresh', now: `${WORK_DATE}T09:00`});
  await fillFirstJob(session, {
    firmName: 'Shimizu Water Service',
    clientName: 'Kaede <b>Estate</b>',
    propertyName: 'Kaede House',
    workerName: 'Mori',
  });
  await addDisinfectant(session, {
    chemicalName: 'Hypochlorite 6%',
    lot: 'A17',
    expiresOn: '2026-06-30',
  });
  await tapButton(session, 'jobs.newJob.create');
}

beforeAll(async () => {
  const {page, t} = session;
  page.on('request', request => requestUrls.push(request.url()));
  page.on('websocket', socket => requestUrls.push(socket.url()));
  await startFirstJob();
  await recordSafety(session);
  await openSegment(session, 'chemicals');
  await recordDisinfections(session);
  await openCamera(session);
  await takePhotos(TIMES_BEFORE_KILL);

  await session.restartApp();
  await tapRow(session, t('home.resume'));
  await openCamera(session, 'rewash');
  await tapButton(session, 'photos.camera.skip');
  await takePhotos(TIMES_AFTER_KILL);
  await openSegment(session, 'water');
  await recordWaterReading(session, 'receiving');
  await recordWaterReading(session, 'elevated');
  await completeJob(session, {hasFindings: true});
  await tapButton(session, 'jobs.completed.generatePdf');
  pdfPath = (await shareReport(session)).path;
  lines = readReportLines(pdfPath);
});

test('the shared report is A4', () => {
  expect(readPdfInfo(pdfPath)).toMatchObject({width: 595, height: 842});
});

test.each([
  'Shimizu Water Service',
  'Kaede <b>Estate</b>',
  'Property | Kaede House',
  'Specification | 12.5 m³',
  'Supervisor | Mori',
])('the report prints the typed record "%s"', text => {
  expect(lines).toContainEqual(expect.stringContaining(text));
});

test('the readings from before the process kill are printed', () => {
  expect(lines).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^Oxygen readings \| 20\.9%/),
      'First disinfection | Hypochlorite 6% · Lot A17 | 100 mg/L | 30 min',
      'Finishing disinfection | Hypochlorite 6% · Lot A17 | 50 mg/L | 30 min',
    ]),
  );
});

test('the nine safety ticks from before the process kill are printed', () => {
  expect(lines.join().match(/☑/g)).toHaveLength(9);
});

test.each(Object.entries({...TIMES_BEFORE_KILL, ...TIMES_AFTER_KILL}))(
  'the photo of %s prints its time, %s',
  (step, time) => {
    const caption = findLines(lines, `Step ${STEPS.indexOf(step) + 1} ·`, 4);
    expect(caption.slice(1)).toEqual([
      session.t(`terms.step.${step}`),
      'Receiving tank',
      `${WORK_DATE} ${time}`,
    ]);
  },
);

test('the skipped step prints "No photo"', () => {
  expect(findLines(lines, 'Step 6', 4).join()).toMatch(/Rewash.*No photo/);
});

test('the tap reading is blank, and neither 0 nor a pass', () => {
  expect(findLines(lines, 'Water quality after cleaning', 8).slice(1)).toEqual([
    'Receiving tank | Elevated tank | Farthest tap',
    'Residual chlorine | Free 0.4 mg/L | Free 0.4 mg/L',
    'Result (limit) | Pass (≥ 0.1 mg/L) | Pass (≥ 0.1 mg/L)',
    'Colour | 1 | 1',
    'Turbidity | 0.1 | 0.1',
    'Odour | Normal | Normal',
    'Taste | Normal | Normal',
  ]);
});

test('the app raises no page error and no console error', () => {
  expect([...session.pageErrors, ...session.consoleErrors]).toEqual([]);
});

test('no request leaves the origin of the preview', () => {
  const hosts = requestUrls
    .filter(url => !/^(blob|data):/.test(url))
    .map(url => new URL(url).host);
  expect(new Set(hosts)).toEqual(new Set([new URL(session.url).host]));
});

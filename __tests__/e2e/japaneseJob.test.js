import {tapButton} from '../../dev/flows/controls';
import {
  completeJob,
  openSegment,
  recordWaterReading,
  shareReport,
} from '../../dev/flows/jobActions';
import {readPdfText} from '../support/previewPdf';
import {fillFirstJob} from './firstJobSetup';
import {setUpPreview} from './setUpPreview';

const session = setUpPreview();
let report;
let text;

beforeAll(async () => {
  await session.installApp({
    data: 'fresh',
    language: 'ja',
    width: 320,
    now: '2026-06-15T09:00',
  });
  await fillFirstJob(session, {
    firmName: '清水設備株式会社',
    clientName: '楓不動産',
    propertyName: 'メゾン楓',
    workerName: '髙橋',
  });
  await tapButton(session, 'jobs.newJob.create');
  await openSegment(session, 'water');
  await recordWaterReading(session, 'receiving');
  await completeJob(session, {hasFindings: true});
  await tapButton(session, 'jobs.completed.generatePdf');
  report = await shareReport(session);
  text = readPdfText(report.path).replace(/\s/g, '');
});

test.each([
  '貯水槽清掃作業報告書',
  '清水設備株式会社',
  '楓不動産御中',
  'メゾン楓',
  '髙橋',
  '遊離残留塩素0.4mg/L',
])('the Japanese report prints %s', expectedText => {
  expect(text).toContain(expectedText);
});

test('each of the eleven steps prints 写真なし', () => {
  expect(text.match(/工程\d+\D[^工]*?写真なし/g)).toHaveLength(11);
});

test('the file name keeps the Japanese property name', () => {
  expect(report.fileName).toMatch(/メゾン楓.*\.pdf$/);
});

test('the app raises no page error and no console error', () => {
  expect([...session.pageErrors, ...session.consoleErrors]).toEqual([]);
});

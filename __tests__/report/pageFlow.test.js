import fs from 'node:fs';
import {launchChromium} from '../../dev/support/launchChromium';
import {DEFECT_SEVERITIES} from '../../src/domain/enums';
import {NAME_MAX_LENGTH, NOTES_MAX_LENGTH} from '../../src/domain/validation';
import {createDevice} from '../support/device';
import {readPdfInfo, readPdfText} from '../support/previewPdf';
import {
  createJobRecord,
  createPhotos,
  createReadings,
  readHtmlText,
  renderJobs,
} from '../support/reports';

const SAMPLES = [
  ['English', 'en', 'Rust was removed from the north wall. '],
  ['Japanese', 'ja', '北側の壁面（FRP製）から錆を除去、異常なし。'],
  ['wide unbroken', 'en', 'W'],
  ['many-line', 'ja', '錆\n'],
];

const repeatToLength = (text, length) => text.repeat(length).slice(0, length);

/** A job in which every text is as long as its field allows. */
function createLongestJob(sample) {
  const name = repeatToLength(sample, NAME_MAX_LENGTH);
  const notes = repeatToLength(
    sample,
    sample.includes('\n') ? 400 : NOTES_MAX_LENGTH,
  );
  return createJobRecord({
    revision: 12,
    client: {name},
    property: {name, location: name, contaminationRisk: true},
    tank: {
      kind: 'receiving',
      name,
      material: name,
      capacityM3: 24,
      dimensions: name,
    },
    firm: {name, address: name, phone: name, sealPath: 'seal.jpg'},
    registration: {number: name},
    supervisor: {name, certificateNo: name},
    workers: Array(8).fill({name}),
    chemicalUses: [
      {
        stage: 'finishing_disinfection',
        chemicalName: name,
        chemicalLot: name,
        concentrationMgL: 20,
        standingMin: 5,
      },
    ],
    waterReadings: createReadings({
      receiving: {
        chlorineType: 'combined',
        chlorineMgL: 0.095,
        odour: 'abnormal',
      },
      elevated: {chlorineMgL: 0.4},
    }),
    insideNotes: notes,
    outsideNotes: notes,
    photos: createPhotos(),
    defects: Array.from({length: 30}, (_, index) => ({
      description: index === 4 ? notes : name.slice(0, 3 * index + 1),
      severity: DEFECT_SEVERITIES[index % 3],
      photoPath: index < 5 ? `defect${index}.jpg` : null,
    })),
  });
}

/** Runs in the page. Returns the text of each box whose content does not fit. */
function listOverflowingBoxes() {
  const boxes = document.querySelectorAll(
    '.page, main, .columns, .columns > *, p, h2',
  );
  return Array.from(boxes)
    .filter(
      box =>
        box.scrollWidth > box.clientWidth + 1 ||
        (!box.matches('p, h2') && box.scrollHeight > box.clientHeight + 2),
    )
    .map(
      box => `${box.tagName}.${box.className}: ${box.textContent.slice(0, 40)}`,
    );
}

let browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

test.each(SAMPLES)(
  'the longest %s texts overflow no box',
  async (name, language, sample) => {
    const job = createLongestJob(sample);
    const page = await browser.newPage();
    await page.emulateMedia({media: 'print'});
    await page.setContent(renderJobs([job, job], {language}).html);
    await page.evaluate('document.fonts.ready');
    expect(await page.evaluate(listOverflowingBoxes)).toEqual([]);
  },
);

test('every printed A4 sheet has its number and the disclaimer', async () => {
  const {html, pageCount} = renderJobs([createLongestJob(SAMPLES[0][2])]);
  const path = await createDevice().adapters.pdf.createPdf(html);
  const footers = readPdfText(path)
    .split('\f')
    .slice(0, -1)
    .map(text => text.match(/building hygiene law\.\s+(\d+ \/ \d+)/)?.[1]);
  expect(readPdfInfo(path)).toEqual({pageCount, width: 595, height: 842});
  expect(footers).toEqual(
    Array.from(
      {length: pageCount},
      (_, index) => `${index + 1} / ${pageCount}`,
    ),
  );
});

test('a note that takes several pages prints every word in order', async () => {
  const words = Array.from({length: 200}, (_, index) => `item${index}`);
  const {html} = renderJobs([createJobRecord({insideNotes: words.join('\n')})]);
  const path = await createDevice().adapters.pdf.createPdf(html);
  expect(readPdfText(path).match(/item\d+/g)).toEqual(words);
});

test('Latin text is printed in the embedded font', async () => {
  const path = await createDevice().adapters.pdf.createPdf(
    renderJobs([createJobRecord()]).html,
  );
  expect(fs.readFileSync(path, 'latin1')).toMatch(
    /FontName \/\w+\+PlusJakartaSans-Regular/,
  );
});

test('a table that continues repeats its title and headings', () => {
  const defects = Array(40).fill({description: 'Crack', severity: 'repair'});
  expect(readHtmlText(renderJobs([createJobRecord({defects})]).html)).toContain(
    'Defects (continued) No. Description Severity Photo',
  );
});

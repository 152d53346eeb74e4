import {SAFETY_ITEMS, STEPS, WATER_POINTS} from '../../src/domain/enums';
import {getText} from '../../src/languages/getText';
import {listImagePaths, renderReport} from '../../src/report/renderReport';

const ENTITIES = {amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'"};
const IMAGE_URI =
  'data:image/gif;base64,R0lGODlhAQABAAAAACH5BAEKAAEALAAAAAABAAEAAAICTAEAOw==';

/** Three water readings, blank except for the fields in `fieldsByPoint`. */
export function createReadings(fieldsByPoint = {}) {
  return WATER_POINTS.map(point => ({
    point,
    isNotApplicable: false,
    chlorineType: 'free',
    chlorineMgL: null,
    colour: null,
    turbidity: null,
    odour: null,
    taste: null,
    ...fieldsByPoint[point],
  }));
}

export function createPhotos(steps = STEPS) {
  return steps.map((step, index) => ({
    step,
    filePath: `${index}.jpg`,
    takenAt: `2027-01-10T09:${10 + index}:00+09:00`,
  }));
}

/** The record of a completed job, as `jobs.getJob` resolves it. */
export function createJobRecord(fields) {
  return {
    reportNumber: '2027-0004',
    revision: 1,
    workDate: '2027-01-10',
    nextDueOn: '2028-01-09',
    startAt: '2027-01-10T08:45:00+09:00',
    endAt: '2027-01-10T12:20:00+09:00',
    completedAt: '2027-01-11T08:00:00+09:00',
    client: {name: 'Aoba Management'},
    property: {name: 'Aoba Heights', location: null, contaminationRisk: false},
    tank: {kind: 'receiving', name: null, material: 'FRP', capacityM3: 24},
    firm: {name: 'Mizu Service', address: null, phone: null, sealPath: null},
    registration: null,
    supervisor: {name: 'Suzuki', certificateNo: '77'},
    workers: [{name: 'Sato'}, {name: 'Tanaka'}],
    checkedSafetyItems: SAFETY_ITEMS,
    oxygenReadings: [],
    chemicalUses: [
      {stage: 'first_disinfection', concentrationMgL: null, standingMin: null},
    ],
    waterReadings: createReadings(),
    insideNotes: null,
    outsideNotes: null,
    photos: [],
    defects: [],
    ...fields,
  };
}

/** Renders `jobs` with every image present, except those at `missingPaths`. */
export function renderJobs(jobs, {language = 'en', missingPaths = []} = {}) {
  const images = new Map(
    listImagePaths(jobs).map(path => [
      path,
      missingPaths.includes(path) ? null : IMAGE_URI,
    ]),
  );
  return renderReport({jobs, images, text: getText(language)});
}

/** The visible text of report HTML, with a space between its lines. */
export function readHtmlText(html) {
  return html
    .replace(/<head>.*<\/head>/s, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/&(amp|lt|gt|quot|#39);/g, (entity, name) => ENTITIES[name])
    .trim();
}

export function listHtmlPages(html) {
  return html.match(/<section class="page">.*?<\/section>/gs);
}

/** The cell texts that follow `label` in the first table row that starts with it. */
export function readTableRow(html, label) {
  return html
    .match(/<tr.*?<\/tr>/gs)
    .map(row => row.match(/<t[hd] .*?<\/t[hd]>/gs).map(readHtmlText))
    .find(([firstCell]) => firstCell === label)
    .slice(1);
}

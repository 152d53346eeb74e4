import {toDate} from '../../src/domain/dates';
import {STEPS} from '../../src/domain/enums';
import {recordSampleJob} from './recordSampleJob';
import {createSampleTexts} from './sampleNames';
import {seedSampleRegisters} from './seedSampleRegisters';

async function createSampleTank({registers: {createRecord}}, getText) {
  const clientId = await createRecord('client', {
    name: getText('Aoba Property Management', '青葉不動産管理株式会社'),
  });
  const propertyId = await createRecord('property', {
    clientId,
    name: getText('Aoba Heights', '青葉ハイツ'),
    location: getText('4-5 Sample, Sample City', 'サンプル市見本町4-5'),
  });
  return createRecord('tank', {
    propertyId,
    kind: 'receiving',
    name: getText('No. 1', '1号'),
    material: getText('FRP', 'FRP製'),
    capacityM3: 24,
    dimensions: '4×3×2 m',
  });
}

/** Spreads `libraryPaths` over the steps in order, as evenly as their count allows. */
async function importAcrossSteps({stepPhotos}, jobId, libraryPaths) {
  const slotCount = Math.max(libraryPaths.length, STEPS.length);
  for (const [index, path] of libraryPaths.entries()) {
    const step = STEPS[Math.floor((index * STEPS.length) / slotCount)];
    await stepPhotos
      .importLibraryPhotos({jobId, step, photos: [{path, timestamp: null}]})
      .catch(cause => {
        throw new Error(`Cannot import ${path}: ${cause.message}`, {cause});
      });
  }
}

async function photographDefect({jobs, photos}, {camera}, jobId) {
  const [{id}] = (await jobs.getJob(jobId)).defects;
  await photos.setCameraPhoto({
    owner: {type: 'defect', id, jobId},
    capturePhoto: () => camera.capturePhoto({subject: 'defect'}),
  });
}

/**
 * Seeds an empty install with one job completed today, and resolves its id. The
 * job has no tap reading. Its photos are the images at `libraryPaths`, or else
 * the fake camera's, with one step left without a photo.
 */
export async function recordSampleReportJob(
  services,
  adapters,
  {language, libraryPaths},
) {
  const texts = createSampleTexts({language, hasLongNames: false});
  const {getText} = texts;
  const today = toDate(adapters.clock.getNow());
  return recordSampleJob(services, adapters, {
    ...(await seedSampleRegisters(services, {today, ...texts})),
    tankId: await createSampleTank(services, getText),
    workDate: today,
    steps: libraryPaths ? [] : STEPS.filter(step => step !== 'rewash'),
    points: ['receiving', 'elevated'],
    notes: {
      insideNotes: getText(
        'Light rust sediment removed. No cracks in the panels.',
        '底部の軽微な錆・沈殿物を除去。パネルに亀裂なし。',
      ),
      outsideNotes: getText(
        'Manhole locked. Vent screen torn, see defect 1.',
        'マンホール施錠良好。通気管の防虫網に破れあり（不良箇所1）。',
      ),
    },
    defects: [
      {
        description: getText('Vent screen torn', '通気管の防虫網の破れ'),
        severity: 'repair',
      },
    ],
    editJob: jobId =>
      libraryPaths
        ? importAcrossSteps(services, jobId, libraryPaths)
        : photographDefect(services, adapters, jobId),
  });
}

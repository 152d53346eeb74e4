import fs from 'node:fs';
import {toDate} from '../../../src/domain/dates';
import {recordSampleJob} from '../../sample/recordSampleJob';

const PRINT_TIMEOUT_MS = 90000;

function pressButton({page, t}, key) {
  return page.getByRole('button', {name: t(key), exact: true}).click();
}

const waitForShare = ({page, t}) =>
  page
    .getByRole('button', {name: t('common.share'), exact: true})
    .waitFor({timeout: PRINT_TIMEOUT_MS});

async function openCompletedJob({page, t}) {
  await page.getByRole('tab', {name: t('tabs.Jobs')}).click();
  await page
    .getByRole('button', {
      name: new RegExp(`, ${t('terms.jobStatus.completed')}$`),
    })
    .first()
    .click();
  await page
    .getByRole('button', {name: t('jobs.completed.generatePdf')})
    .waitFor();
}

/** `controls` apply once the job is open. */
async function openReport(preview, controls = {}) {
  await openCompletedJob(preview);
  await preview.setControls(controls);
  await pressButton(preview, 'jobs.completed.generatePdf');
}

async function openFinishedReport(preview) {
  await openReport(preview);
  await waitForShare(preview);
}

async function openPeriodExport({page, t}) {
  await page.getByRole('tab', {name: t('tabs.Settings')}).click();
  await page.getByRole('button', {name: t('settings.periodExport')}).click();
  await page
    .getByRole('radio', {name: t('report.period.preset.five_years')})
    .click();
}

/** Completes two more tanks beside the sample's open job of today. */
async function recordVisit({services, adapters}) {
  services.limits.setEntitlement({isPro: true});
  const [{id, propertyId}] = await services.jobs.listJobs({isOpen: true});
  const {supervisor, chemicalUses} = await services.jobs.getJob(id);
  for (const kind of ['receiving', 'elevated']) {
    await recordSampleJob(services, adapters, {
      tankId: await services.registers.createRecord('tank', {
        propertyId,
        kind,
        capacityM3: 12,
      }),
      workDate: toDate(adapters.clock.getNow()),
      supervisorId: supervisor.workerId,
      chemicalId: chemicalUses[0].chemicalId,
    });
  }
}

async function deletePhotoFile({services}) {
  const [{coverPath}] = await services.jobs.listJobs({status: 'completed'});
  fs.rmSync(await services.photoStore.getAbsolutePath(coverPath));
}

function createPeriodExportScene(name, controls, waitForState) {
  return {
    name: `period-export-${name}`,
    options: {data: 'sample'},
    async openScene(preview) {
      await openPeriodExport(preview);
      await preview.waitUntilIdle();
      await preview.setControls(controls);
      await pressButton(preview, 'report.period.export');
      await waitForState?.(preview);
    },
  };
}

export const scenes = [
  {
    name: 'report-ready',
    options: {data: 'sample'},
    openScene: openFinishedReport,
  },
  {
    name: 'report-missing-file',
    options: {data: 'longNames', prepareData: deletePhotoFile},
    openScene: openFinishedReport,
  },
  {
    name: 'report-visit',
    options: {data: 'sample', prepareData: recordVisit},
    async openScene(preview) {
      const {page, t} = preview;
      await openFinishedReport(preview);
      const tanks = t('report.tankCount', {count: 2});
      await page
        .getByRole('radio', {name: t('report.preview.wholeVisit', {tanks})})
        .click();
      await page
        .getByText(t('report.preview.pageCount', {count: 11}))
        .waitFor();
    },
  },
  {
    name: 'report-generating',
    options: {data: 'sample'},
    openScene: preview => openReport(preview, {storageFault: 'stalled'}),
  },
  {
    name: 'report-cancelled',
    options: {data: 'sample'},
    async openScene(preview) {
      await openReport(preview, {storageFault: 'stalled'});
      await pressButton(preview, 'common.cancel');
    },
  },
  {
    name: 'report-storage-full',
    options: {data: 'sample'},
    async openScene(preview) {
      await openReport(preview, {isStorageFull: true});
      await preview.page
        .getByText(preview.t('report.preview.failed'))
        .waitFor();
    },
  },
  {
    name: 'period-export-filters',
    options: {data: 'sample'},
    openScene: openPeriodExport,
  },
  {
    name: 'period-export-empty',
    options: {data: 'fresh'},
    openScene: openPeriodExport,
  },
  createPeriodExportScene('running', {storageFault: 'stalled'}),
  createPeriodExportScene('storage-full', {isStorageFull: true}),
  createPeriodExportScene('ready', {}, waitForShare),
];

import {toDate} from '../../../src/domain/dates';
import {SAFETY_ITEMS} from '../../../src/domain/enums';

const MINUTE_MS = 60000;
const STORAGE_FAULTS = {loading: 'stalled', error: 'failing'};

const pressControl = (page, role, name) =>
  page.getByRole(role, {name}).first().click();

async function openJobs({page, t}) {
  await pressControl(page, 'tab', t('tabs.Jobs'));
}

function findJobRow({page, t}, status) {
  return page
    .getByLabel(t('jobs.list.label'))
    .getByRole('button', {name: t(`terms.jobStatus.${status}`)})
    .first();
}

/** Opens the newest job with `status` at `segment`. */
async function openWorkspace(session, segment, status = 'in_progress') {
  const {page, t} = session;
  await openJobs(session);
  await findJobRow(session, status).click();
  await pressControl(page, 'tab', t(`jobs.segment.${segment}`));
}

/** Gives the sample's open job a low oxygen reading, a weak dose, a timer and mistyped text. */
async function prepareProblems({
  services: {jobs, jobEntries},
  adapters: {clock},
}) {
  const {id: jobId, chemicalUses} = await jobs.getCurrentJob();
  const now = clock.getNow();
  await jobEntries.addOxygenReading({jobId, oxygenPct: 17.4});
  for (const item of SAFETY_ITEMS.slice(7)) {
    await jobEntries.setSafetyItem({jobId, item, isChecked: false});
  }
  await jobEntries.updateChemicalUse({
    jobId,
    useId: chemicalUses[0].id,
    changes: {concentrationMgL: 80, standingMin: 20},
  });
  clock.setNow(new Date(now - 18 * MINUTE_MS));
  await jobEntries.startTimer({jobId, useId: chemicalUses[1].id});
  clock.setNow(now);
  await jobEntries.updateWaterReading({
    jobId,
    point: 'elevated',
    changes: {chlorineMgL: 0.15, colour: 1},
  });
  await jobEntries.setInvalidInput({
    jobId,
    inputKey: 'elevated.turbidity',
    text: '0..1',
  });
}

async function prepareReading({services: {jobs, jobEntries}}) {
  const {id: jobId} = await jobs.getCurrentJob();
  await jobEntries.updateWaterReading({
    jobId,
    point: 'elevated',
    changes: {chlorineMgL: 0.3, colour: 1, odour: 'normal'},
  });
}

/** Adds an elevated tank to the open job's visit, as a draft. */
async function prepareVisit({services: {jobs, limits, registers}, adapters}) {
  limits.setEntitlement({isPro: true});
  const {property} = await jobs.getCurrentJob();
  const tankId = await registers.createRecord('tank', {
    propertyId: property.id,
    kind: 'elevated',
  });
  const {fields} = await jobs.getJobProposal(tankId);
  await jobs.createJobs({
    tankIds: [tankId],
    workDate: toDate(adapters.clock.getNow()),
    ...fields,
  });
}

async function prepareCompletedVisit(context) {
  const {jobs} = context.services;
  const {id} = await jobs.getCurrentJob();
  await prepareVisit(context);
  await jobs.completeJob(id);
}

/** `performAction(session)` runs once the segment is open. */
function createScene(name, segment, {status, performAction, ...options} = {}) {
  return {
    name: `jobs-${name}`,
    options,
    async openScene(session) {
      await openWorkspace(session, segment, status);
      await performAction?.(session);
    },
  };
}

const createButtonAction =
  key =>
  ({page, t}) =>
    pressControl(page, 'button', t(key));

async function openNewJob(session) {
  const {page, t} = session;
  await openJobs(session);
  await pressControl(page, 'button', t('jobs.newJob.title'));
}

export const scenes = [
  {
    name: 'jobs-list',
    options: {prepareData: prepareVisit},
    openScene: openJobs,
  },
  {name: 'jobs-list-empty', options: {data: 'fresh'}, openScene: openJobs},
  {
    name: 'jobs-list-no-matches',
    async openScene(session) {
      await openJobs(session);
      await session.page.getByRole('searchbox').fill('xyz');
    },
  },
  {name: 'jobs-list-long', options: {data: 'longNames'}, openScene: openJobs},
  ...Object.entries(STORAGE_FAULTS).flatMap(([state, storageFault]) => [
    {
      name: `jobs-list-${state}`,
      async openScene(session) {
        await session.setControls({storageFault});
        await openJobs(session);
      },
    },
    {
      name: `jobs-workspace-${state}`,
      async openScene(session) {
        await openJobs(session);
        const row = findJobRow(session, 'completed');
        await row.waitFor();
        await session.setControls({storageFault});
        await row.click();
      },
    },
  ]),
  {
    name: 'jobs-new-blank',
    options: {data: 'fresh'},
    async openScene(session) {
      await openNewJob(session);
      await createButtonAction('jobs.newJob.create')(session);
    },
  },
  {
    name: 'jobs-new-visit',
    async openScene(session) {
      const {page} = session;
      await openNewJob(session);
      await page
        .getByRole('button', {
          name: new RegExp(`^${session.t('jobs.newJob.tank')}, `),
        })
        .click();
      await pressControl(page, 'radio', /Hikari|ひかり/);
      await page.getByRole('checkbox').click();
    },
  },
  createScene('safety-blank', 'safety', {
    status: 'draft',
    prepareData: prepareVisit,
  }),
  createScene('safety-low', 'safety', {prepareData: prepareProblems}),
  createScene('safety-history', 'safety', {
    prepareData: prepareProblems,
    performAction: ({page}) =>
      page.getByText('17.4%', {exact: true}).last().scrollIntoViewIfNeeded(),
  }),
  createScene('chemicals-blank', 'chemicals', {
    status: 'draft',
    prepareData: prepareVisit,
  }),
  createScene('chemicals-timer', 'chemicals', {prepareData: prepareProblems}),
  createScene('chemicals-alarm-denied', 'chemicals', {
    prepareData: prepareProblems,
    arePermissionsDenied: true,
  }),
  createScene('chemicals-dilution', 'chemicals', {
    async performAction(session) {
      const {page, t} = session;
      await createButtonAction('jobs.dilution.title')(session);
      for (const [field, value] of Object.entries({
        targetMgL: 100,
        volumeL: 20,
        stockPct: 12,
      })) {
        await pressControl(
          page,
          'radio',
          `${t(`jobs.dilution.${field}`)} ${value}`,
        );
      }
    },
  }),
  createScene('water', 'water', {prepareData: prepareReading}),
  createScene('water-invalid', 'water', {prepareData: prepareProblems}),
  createScene('water-reuse', 'water', {
    status: 'draft',
    prepareData: prepareVisit,
  }),
  createScene('water-completed', 'water', {status: 'completed'}),
  createScene('inspection', 'inspection'),
  createScene('inspection-defect', 'inspection', {
    async performAction(session) {
      await createButtonAction('jobs.defects.carryOver')(session);
      await createButtonAction('terms.severity.monitor')(session);
      await session.page
        .getByRole('button', {name: session.t('jobs.defects.remove')})
        .scrollIntoViewIfNeeded();
    },
  }),
  createScene('inspection-completed', 'inspection', {status: 'completed'}),
  createScene('finish', 'finish', {prepareData: prepareProblems}),
  createScene('finish-correction', 'finish', {
    status: 'completed',
    data: 'longNames',
    async performAction(session) {
      await createButtonAction('jobs.completed.correct')(session);
      await createButtonAction('jobs.completed.reopen')(session);
      await session.page.getByText(session.t('jobs.correcting')).waitFor();
    },
  }),
  createScene('finish-details', 'finish', {
    data: 'longNames',
    performAction: ({page, t}) =>
      page
        .getByRole('button', {name: t('jobs.delete.action')})
        .scrollIntoViewIfNeeded(),
  }),
  createScene('finish-confirm', 'finish', {
    prepareData: prepareProblems,
    performAction: createButtonAction('jobs.finish.complete'),
  }),
  createScene('finish-completed', 'finish', {
    status: 'completed',
    prepareData: prepareCompletedVisit,
  }),
];

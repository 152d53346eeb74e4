import {STEPS, WATER_POINTS} from '../../src/domain/enums';
import {tapButton, tapControl, tapRow} from './controls';
import {
  completeJob,
  openCamera,
  pressShutter,
  recordDisinfections,
  recordSafety,
  recordWaterReading,
  reuseWaterReading,
  shareReport,
  waitForCameraToClose,
} from './jobActions';

const DUE_PROPERTY_NAME = 'Sakura Court';
const OTHER_TANKS = [
  {kind: 'elevated', name: 'East'},
  {kind: 'elevated', name: 'West'},
];
const OTHER_TANK_LABELS = OTHER_TANKS.map(({name}) => `Elevated tank ${name}`);

export const MAX_JOB_TAP_COUNT = 60;
export const MAX_VISIT_TAP_COUNT = 150;

/** A fixed local time, far from midnight and after the sample firm's working day. */
export const FLOW_TIME = new Date(2026, 5, 15, 14, 0);

async function addOtherTanks({services: {limits, registers}}) {
  limits.setEntitlement({isPro: true});
  const properties = await registers.listProperties();
  const {id} = properties.find(({name}) => name === DUE_PROPERTY_NAME);
  for (const fields of OTHER_TANKS) {
    await registers.createRecord('tank', {propertyId: id, ...fields});
  }
}

export const JOB_OPTIONS = {data: 'sample', now: FLOW_TIME};
export const VISIT_OPTIONS = {...JOB_OPTIONS, prepareData: addOtherTanks};

function openDueTank(session) {
  return tapRow(session, new RegExp(`${DUE_PROPERTY_NAME}.*Receiving tank`));
}

export async function startDueJob(session) {
  await openDueTank(session);
  await tapButton(session, 'jobs.start.startToday');
}

async function recordJob(session, recordPoint) {
  await recordSafety(session);
  await openCamera(session);
  for (let index = 0; index < STEPS.length; index++) {
    await pressShutter(session);
  }
  await waitForCameraToClose(session);
  await recordDisinfections(session);
  await tapButton(session, 'jobs.next.water');
  for (const point of WATER_POINTS) {
    await recordPoint(session, point);
  }
  await completeJob(session);
}

/** From a due tank on Home to its shared PDF, in a preview opened with `JOB_OPTIONS`. */
export async function performJobFlow(session) {
  await startDueJob(session);
  await recordJob(session, recordWaterReading);
  await tapButton(session, 'jobs.completed.generatePdf');
  return shareReport(session);
}

/** From a due tank on Home to the combined PDF of three tanks, with `VISIT_OPTIONS`. */
export async function performVisitFlow(session) {
  const {t} = session;
  const count = OTHER_TANKS.length + 1;
  await openDueTank(session);
  await tapButton(session, 'jobs.start.changeLabel');
  for (const label of OTHER_TANK_LABELS) {
    await tapRow(session, label, 'checkbox');
  }
  await tapButton(session, 'jobs.newJob.createVisit', {count});
  await recordJob(session, recordWaterReading);
  for (const tank of OTHER_TANK_LABELS) {
    await tapButton(session, 'jobs.completed.nextTank', {tank});
    await recordJob(session, reuseWaterReading);
  }
  await tapButton(session, 'jobs.completed.generatePdf');
  const tanks = t('report.tankCount', {count});
  await tapControl(session, 'radio', t('report.preview.wholeVisit', {tanks}));
  return shareReport(session);
}

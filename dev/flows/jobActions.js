import {SAFETY_ITEMS, STEPS} from '../../src/domain/enums';
import {tapButton, tapControl, tapRow, waitForText} from './controls';

const PRINT_TIMEOUT_MS = 90000;
const CONCENTRATIONS_MG_L = {
  first_disinfection: 100,
  finishing_disinfection: 50,
};

export function openSegment(session, segment) {
  return tapControl(session, 'tab', session.t(`jobs.segment.${segment}`));
}

/** Oxygen 20.9%, which ticks its own item, and the eight other items. */
export async function recordSafety(session) {
  const {t} = session;
  await tapControl(session, 'radio', `${t('jobs.oxygen.title')} 20.9`);
  for (const item of SAFETY_ITEMS.filter(each => each !== 'oxygen')) {
    await tapRow(session, t(`terms.safetyItem.${item}`), 'checkbox');
  }
}

/** Opens the guided camera of a job whose first missing step is `step`. */
export async function openCamera(session, step = STEPS[0]) {
  await openSegment(session, 'steps');
  await tapButton(session, 'photos.shootStep', {
    number: STEPS.indexOf(step) + 1,
    step: session.t(`terms.step.${step}`),
  });
}

export function pressShutter(session) {
  return tapButton(session, 'photos.takePhoto');
}

export function waitForSavedShot(session, step) {
  const {t} = session;
  return waitForText(
    session,
    t('photos.camera.savedStep', {step: t(`terms.step.${step}`)}),
  );
}

/** The camera closes on the Chemicals segment once the last photo is saved. */
export function waitForCameraToClose({page, t}) {
  return page
    .getByRole('button', {name: t('jobs.next.water')})
    .waitFor({timeout: PRINT_TIMEOUT_MS});
}

/** 100 and 50 mg/L, each for 30 minutes. */
export async function recordDisinfections(session) {
  const {t} = session;
  for (const [stage, concentrationMgL] of Object.entries(CONCENTRATIONS_MG_L)) {
    const values = {concentrationMgL, standingMin: 30};
    for (const [field, value] of Object.entries(values)) {
      const label = t('jobs.value.qualified', {
        owner: t(`terms.stage.${stage}`),
        label: t(`jobs.field.${field}`),
      });
      await tapControl(session, 'radio', `${label} ${value}`);
    }
  }
}

function waitForOpenPoint({page, t}, point) {
  return page
    .getByRole('heading', {name: t(`terms.point.${point}`), exact: true})
    .waitFor();
}

/** Free chlorine 0.4 mg/L, colour 1, turbidity 0.1, and normal odour and taste. */
export async function recordWaterReading(session, point) {
  const {t} = session;
  const normal = t('terms.sensoryResult.normal');
  await waitForOpenPoint(session, point);
  for (const name of [
    `${t('terms.chlorineType.free')} 0.4`,
    `${t('terms.waterField.colour')} 1`,
    `${t('terms.waterField.turbidity')} 0.1`,
    `${t('terms.waterField.odour')} ${normal}`,
    `${t('terms.waterField.taste')} ${normal}`,
  ]) {
    await tapControl(session, 'radio', name);
  }
}

export async function reuseWaterReading(session, point) {
  await waitForOpenPoint(session, point);
  await tapButton(session, 'jobs.water.reuse');
}

export async function completeJob(session, {hasFindings = false} = {}) {
  await openSegment(session, 'finish');
  await tapButton(session, 'jobs.finish.complete');
  if (hasFindings) {
    await tapButton(session, 'jobs.finish.completeAnyway');
  }
  await waitForText(session, session.t('jobs.completed.title'));
}

/** Shares the report once it is ready. Resolves `{path, fileName}` of the PDF. */
export function shareReport({page, t, captureDownload}) {
  return captureDownload(() =>
    page
      .getByRole('button', {name: t('common.share'), exact: true})
      .click({timeout: PRINT_TIMEOUT_MS}),
  );
}

import {tapButton, tapControl, tapRow} from '../../dev/flows/controls';

async function saveForm(session, textsByField) {
  const {page, t} = session;
  for (const [field, text] of Object.entries(textsByField)) {
    await page
      .getByRole('textbox', {name: t(`registers.fields.${field}`), exact: true})
      .fill(text);
  }
  await tapButton(session, 'common.save');
}

function openPicker(session, labelKey) {
  return tapRow(session, new RegExp(`^${session.t(labelKey)}, `));
}

/** Follows the checklist of a fresh install to New job, and fills in its tank and supervisor. */
export async function fillFirstJob(session, names) {
  const {t} = session;
  const {firmName, clientName, propertyName, workerName} = names;
  await tapRow(session, t('setup.step.firm'));
  await saveForm(session, {firmName});

  await tapRow(session, t('setup.step.tank'));
  await tapControl(session, 'radio', t('terms.tankKind.receiving'));
  await saveForm(session, {clientName, propertyName, capacityM3: '12.5'});

  await tapRow(session, t('setup.step.job'));
  await openPicker(session, 'jobs.newJob.tank');
  await tapRow(session, propertyName, 'radio');
  await openPicker(session, 'terms.role.supervisor');
  await tapButton(session, 'common.addNew.worker');
  await saveForm(session, {workerName});
}

/** Adds a disinfectant from New job's picker, which fills both stages. */
export async function addDisinfectant(session, {chemicalName, lot, expiresOn}) {
  await openPicker(session, 'terms.stage.first_disinfection');
  await tapButton(session, 'common.addNew.chemical');
  await openPicker(session, 'registers.fields.chemicalExpiry');
  await tapControl(session, 'button', expiresOn);
  await tapButton(session, 'common.done');
  await saveForm(session, {chemicalName, lot});
}

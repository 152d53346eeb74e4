import {screen} from '@testing-library/react-native';
import {createDevice} from '../../support/device';
import {createDraftJob, createSite} from '../../support/records';
import {
  findRow,
  openRegisterPath,
  pressRow,
} from '../../support/registerScreens';
import {
  pickDate,
  pressControl,
  renderApp,
  typeText,
  waitUntilGone,
} from '../../support/renderApp';

const CLIENT_PATH = ['Clients', 'Aoba Management'];
const PROPERTY_PATH = [...CLIENT_PATH, 'Aoba Heights'];
const TANK_PATH = [...PROPERTY_PATH, 'Receiving tank'];

async function seedCompletedJob(services, {camera}) {
  const {jobId} = await createDraftJob(services, {workDate: '2026-02-03'});
  await services.stepPhotos.addStepPhoto({
    jobId,
    step: 'draining',
    sourcePath: await camera.capturePhoto({subject: 'draining'}),
    takenAt: null,
  });
  await services.jobEntries.addDefect({
    jobId,
    fields: {description: 'Vent screen torn', severity: 'repair'},
  });
  await services.jobs.completeJob(jobId);
}

async function seedThreeSites(services) {
  const sites = [];
  for (const name of ['Aoba', 'Hikari', 'Sakura']) {
    sites.push(
      await createSite(services, {
        client: {name: `${name} Management`},
        property: {name: `${name} Heights`},
      }),
    );
  }
  return sites;
}

describe('adding a tank without a property', () => {
  test('one form adds the first client, property and tank', async () => {
    await renderApp();

    await pressRow('Add your first tank');
    await typeText('Client name', 'Sakura Estate');
    await typeText('Property name', 'Sakura Court');
    await pressControl('Stainless steel');
    await pressControl('Save');
    await openRegisterPath(
      'Clients',
      'Sakura Estate',
      'Sakura Court',
      'Receiving tank',
    );

    expect(await screen.findByText('Stainless steel')).toBeVisible();
  });

  test('a property added from the picker is selected', async () => {
    await renderApp({
      seed: services =>
        services.registers.createRecord('client', {name: 'Sakura Estate'}),
    });

    await pressRow('Add your first tank');
    await pressControl('Property, Select');
    await pressControl('Add new property');
    await pressControl('Client, Select');
    await pressControl('Sakura Estate', 'radio');
    await typeText('Property name', 'Sakura Court');
    await pressControl('Save');

    expect(await findRow('Property, Sakura Court')).toBeVisible();
  });
});

describe('the tank form', () => {
  async function openTankForm() {
    await renderApp({seed: createSite});
    await openRegisterPath(...TANK_PATH);
    await screen.findByText('Job history');
    await pressControl('Edit');
  }

  test('an entered cleaning date sets the due date', async () => {
    await openTankForm();

    await pickDate('Last cleaned', '2026-02-03');
    await pressControl('Save');

    expect(await screen.findByText('2 Feb 2027')).toBeVisible();
  });

  test('a cleaning date in the future is refused', async () => {
    await openTankForm();

    await pickDate('Last cleaned', '2027-01-11');

    expect(await screen.findByRole('alert')).toHaveTextContent(/in the future/);
  });

  test('an invalid capacity keeps its text and names the range', async () => {
    await openTankForm();

    await typeText('Capacity', '1,000');
    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /0.01 to 100000/,
    );
    expect(screen.getByLabelText('Capacity')).toHaveDisplayValue('1,000');
  });

  test('leaving with changes asks first', async () => {
    await openTankForm();

    await typeText('Tank name', 'No. 2');
    await pressControl('Back');
    await pressControl('Keep editing');

    expect(await screen.findByLabelText('Tank name')).toHaveDisplayValue(
      'No. 2',
    );
  });
});

test('a tank shows its due date, last defects and job history', async () => {
  await renderApp({seed: seedCompletedJob});

  await openRegisterPath(...TANK_PATH);

  expect(await screen.findByText('Last cleaned 3 Feb 2026')).toBeVisible();
  expect(screen.getByText('23 days')).toBeVisible();
  expect(screen.getByText('Vent screen torn')).toBeVisible();
  expect(screen.getByText('1 photo · 1 defect')).toBeVisible();
});

test('a tank’s docked action opens a new job for it', async () => {
  await renderApp({seed: createSite});
  await openRegisterPath(...TANK_PATH);

  await pressControl('New job for this tank');

  expect(await screen.findByRole('heading', {name: 'New job'})).toBeVisible();
});

test('a tank opened from Home leads up to its property', async () => {
  await renderApp({seed: seedCompletedJob});
  await pressControl(/^Aoba Heights, Receiving tank/);

  await pressControl('Aoba Heights, Property and its tanks');

  expect(await findRow('Add tank')).toBeVisible();
});

test('a client row shows the most urgent cleaning of its tanks', async () => {
  await renderApp({
    seed: services =>
      createSite(services, {tank: {lastCleanedOn: '2026-01-05'}}),
  });

  await openRegisterPath('Clients');

  expect(
    await findRow('Aoba Management, 1 property, 6 days late'),
  ).toBeVisible();
});

test('the client search finds a property', async () => {
  await renderApp({seed: seedThreeSites});
  await openRegisterPath('Clients');
  await screen.findByText('Aoba Management');

  await typeText('Search', 'hikari heights');

  expect(await findRow(/^Hikari Heights, .*Hikari Management/)).toBeVisible();
  await waitUntilGone('Aoba Management');
});

test('a property moves to another client', async () => {
  await renderApp({seed: seedThreeSites});
  await openRegisterPath(...PROPERTY_PATH);
  await findRow('Add tank');

  await pressControl('Edit');
  await pressControl('Client, Aoba Management');
  await pressControl('Hikari Management', 'radio');
  await pressControl('Save');

  expect(
    await findRow('Hikari Management, Client and its properties'),
  ).toBeVisible();
});

describe('archiving', () => {
  test('an archived tank moves to its own section', async () => {
    await renderApp({seed: createSite});
    await openRegisterPath(...TANK_PATH);

    await screen.findByText('Job history');
    await pressControl('Archive');
    await findRow('Unarchive');
    await pressControl('Back');

    expect(
      await screen.findByRole('heading', {name: 'Archived'}),
    ).toBeVisible();
  });

  test('unarchiving a client at the free limit opens the paywall', async () => {
    await renderApp({
      async seed(services) {
        const [{clientId}] = await seedThreeSites(services);
        await services.registers.setArchived('client', clientId, true);
        await services.registers.createRecord('client', {name: 'Minato'});
      },
    });
    await openRegisterPath(...CLIENT_PATH);

    await pressControl('Unarchive');

    expect(await findRow('Restore purchases')).toBeVisible();
  });

  test('a property is unarchived at the free limit, as it already counts', async () => {
    await renderApp({
      async seed(services) {
        const [{propertyId}] = await seedThreeSites(services);
        await services.registers.setArchived('property', propertyId, true);
      },
    });
    await openRegisterPath(...PROPERTY_PATH);

    await pressControl('Unarchive');

    expect(await findRow('Add tank')).toBeVisible();
  });
});

describe('deleting a client with jobs', () => {
  async function openDeleteSheet() {
    await renderApp({seed: seedCompletedJob});
    await openRegisterPath(...CLIENT_PATH);
    await pressControl('Delete');
    await screen.findByLabelText('Type DELETE to confirm');
  }

  test('states the counts and the retention period', async () => {
    await openDeleteSheet();

    expect(screen.getByText('1 job and 1 photo will be deleted')).toBeVisible();
    expect(screen.getByText(/five years/)).toBeVisible();
  });

  test('stays disabled until the word is typed', async () => {
    await openDeleteSheet();

    await typeText('Type DELETE to confirm', 'DELET');

    expect(await findRow('Delete permanently')).toBeDisabled();
  });

  test('removes the client once the word is typed', async () => {
    await openDeleteSheet();

    await typeText('Type DELETE to confirm', 'delete');
    await pressControl('Delete permanently');

    expect(await screen.findByText('No clients yet')).toBeVisible();
  });

  test('offers to archive instead', async () => {
    await openDeleteSheet();

    await pressControl('Archive instead');

    expect(await findRow('Unarchive')).toBeVisible();
  });
});

test('a Japanese phone offers the Japanese materials', async () => {
  await renderApp({
    device: createDevice({languageTag: 'ja-JP'}),
    seed: createSite,
  });
  await pressControl('台帳', 'tab');
  for (const title of ['顧客', 'Aoba Management', 'Aoba Heights']) {
    await pressRow(title);
  }

  await pressControl('貯水槽を追加');
  await pressControl('鋼板製');

  expect(screen.getByLabelText('材質')).toHaveDisplayValue('鋼板製');
});

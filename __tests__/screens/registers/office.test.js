import {screen} from '@testing-library/react-native';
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
} from '../../support/renderApp';

const seedRecord = (type, fields) => services =>
  services.registers.createRecord(type, fields);

const seedWorker = (fields, hours) => async services => {
  const workerId = await seedRecord('worker', {
    name: 'Sato',
    role: 'worker',
    ...fields,
  })(services);
  await seedRecord('training', {
    workerId,
    date: '2026-10-01',
    hours,
    topic: 'Hygiene',
  })(services);
};

async function openWorker(fields, hours) {
  await renderApp({seed: seedWorker(fields, hours)});
  await openRegisterPath('Workers', 'Sato');
}

describe('the Registers tab', () => {
  test('a register shows its count and what needs attention', async () => {
    await renderApp({seed: seedWorker({}, 4.5)});

    await openRegisterPath();

    expect(await findRow('Workers, 1 person, 1 overdue')).toBeVisible();
  });

  test('a saved firm profile shows its name', async () => {
    await renderApp();
    await openRegisterPath('Firm profile');

    await typeText('Firm name', 'Aqua Service');
    await pressControl('Save');

    expect(await findRow('Firm profile, Aqua Service')).toBeVisible();
  });

  test('a new firm can continue to its seal', async () => {
    await renderApp();
    await openRegisterPath('Firm profile');

    await typeText('Firm name', 'Aqua Service');
    await pressControl('Continue to the seal');

    expect(await findRow(/^Choose/)).toBeVisible();
  });
});

describe('workers', () => {
  test('a worker without a name is refused', async () => {
    await renderApp();
    await openRegisterPath('Workers');

    await pressControl('Add worker');
    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'This is required.',
    );
  });

  test('the list shows the free plan’s usage', async () => {
    await renderApp({seed: seedWorker({}, 7)});

    await openRegisterPath('Workers');

    expect(await screen.findByText(/1 of 5/)).toBeVisible();
  });

  test('added training clears a shortfall', async () => {
    await openWorker({}, 4.5);
    await screen.findByText('4.5 / 7 h');

    await pressControl('Add training');
    await typeText('Hours', '２．５');
    await pressControl('Save');

    expect(await screen.findByText(/until 30 Sep 2027/)).toBeVisible();
  });

  test('an edited training changes the sum', async () => {
    await openWorker({}, 4.5);

    await pressRow('Hygiene');
    await typeText('Hours', '6');
    await pressControl('Save');

    expect(await screen.findByText('6 / 7 h')).toBeVisible();
  });

  test('a deleted training leaves the sum', async () => {
    await openWorker({}, 4.5);

    await pressRow('Hygiene');
    await pressControl('Delete this entry');
    await screen.findByText('Delete this entry?');
    await pressControl('Delete');

    expect(await screen.findByText('0 / 7 h')).toBeVisible();
  });

  test('the docked action renews an expired certificate', async () => {
    await openWorker({role: 'supervisor', certificateExpiry: '2027-01-01'}, 7);

    await pressControl('Renew certificate');
    await pickDate('Certificate expiry', '2033-01-01');
    await pressControl('Save');

    expect(await findRow(/^Certificate, Valid until 1 Jan 2033/)).toBeVisible();
  });

  test('the docked action records an overdue stool test as of today', async () => {
    await openWorker({lastStoolTestOn: '2026-06-01'}, 7);

    await pressControl('Record stool test');
    await pressControl('Save');

    expect(await findRow(/^Stool test, Last tested 10 Jan 2027/)).toBeVisible();
  });

  test('a worker is deleted without a typed word', async () => {
    await openWorker({}, 7);

    await pressControl('Delete');
    await pressControl('Delete permanently');

    expect(await screen.findByText('No workers yet')).toBeVisible();
  });
});

describe('equipment', () => {
  test('a preset adds a device whose date is not set', async () => {
    await renderApp();
    await openRegisterPath('Equipment');

    await pressControl('Add equipment');
    await pressControl('Turbidity meter');
    await pressControl('Save');

    expect(await findRow('Turbidity meter, Date not set')).toBeVisible();
  });

  test('a logged inspection restarts the cycle', async () => {
    await renderApp({
      seed: seedRecord('equipment', {
        name: 'Fan',
        cycleDays: 90,
        lastInspectedOn: '2026-09-01',
      }),
    });
    await openRegisterPath('Equipment', 'Fan');

    await pressControl('Log inspection');
    await pressControl('No faults');
    await pressControl('Save');

    expect(await screen.findByText('10 Apr 2027')).toBeVisible();
  });
});

describe('chemicals', () => {
  test('a chemical is added with its lot and expiry', async () => {
    await renderApp();
    await openRegisterPath('Chemicals');

    await pressControl('Add chemical');
    await pressControl('Sodium hypochlorite');
    await typeText('Lot number', '2611');
    await pickDate('Expiry date', '2027-01-22');
    await pressControl('Save');

    expect(
      await findRow('Sodium hypochlorite, Lot 2611 · 22 Jan 2027, 12 days'),
    ).toBeVisible();
  });

  test('a reagent preset also sets the kind', async () => {
    await renderApp();
    await openRegisterPath('Chemicals');

    await pressControl('Add chemical');
    await pressControl('DPD reagent');

    expect(await screen.findByRole('radio', {name: 'Reagent'})).toBeChecked();
  });

  test('replacing a lot archives the old one', async () => {
    await renderApp({
      seed: seedRecord('chemical', {
        name: 'DPD',
        kind: 'reagent',
        lot: '2506',
        expiresOn: '2027-01-01',
      }),
    });
    await openRegisterPath('Chemicals', 'DPD');

    await pressControl('Replace lot');
    await typeText('Lot number', '2701');
    await pickDate('Expiry date', '2028-01-10');
    await pressControl('Save');
    await screen.findByText('365 days');
    await pressControl('Back');

    expect(
      await screen.findByRole('heading', {name: 'Archived'}),
    ).toBeVisible();
    expect(await findRow('DPD, Lot 2506 · 1 Jan 2027')).toBeVisible();
  });
});

describe('the firm registration', () => {
  async function openNewRegistration() {
    await renderApp();
    await openRegisterPath('Firm registration');
    await pressControl('Add registration');
  }

  test('the expiry follows the registration date by six years', async () => {
    await openNewRegistration();

    await pickDate('Registration date', '2023-04-01');
    await pickDate('Registration date', '2024-04-01');

    expect(await findRow('Expiry date, 1 Apr 2030')).toBeVisible();
  });

  test('an edited expiry stays when the registration date changes', async () => {
    await openNewRegistration();

    await pickDate('Expiry date', '2030-03-31');
    await pickDate('Registration date', '2024-04-01');

    expect(await findRow('Expiry date, 31 Mar 2030')).toBeVisible();
  });

  test('a renewal starts the day after the expiry and supersedes', async () => {
    await renderApp({
      seed: seedRecord('registration', {
        number: '12-345',
        registeredOn: '2021-02-09',
        expiresOn: '2027-02-09',
      }),
    });
    await openRegisterPath('Firm registration', '12-345');

    await pressControl('Renew registration');
    await pressControl('Save');
    await screen.findByText('2223 days');
    await pressControl('Back');

    expect(
      await screen.findByRole('heading', {name: 'Superseded'}),
    ).toBeVisible();
  });
});

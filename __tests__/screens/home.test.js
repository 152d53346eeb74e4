import {act, screen, waitFor} from '@testing-library/react-native';
import {seedLargeFirm} from '../../dev/benchmarks/seedLargeFirm';
import {TODAY, createDevice} from '../support/device';
import {createDraftJob, createSite} from '../support/records';
import {createExpiringChemical} from '../support/reminders';
import {
  changeAppState,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

async function seedDeadlines(services) {
  await createSite(services, {tank: {lastCleanedOn: '2026-01-05'}});
  await createSite(services, {property: {name: 'Station Annex'}});
  await createExpiringChemical(services, 12, {lot: '2506'});
  await createExpiringChemical(services, 90, {name: 'Hypochlorite'});
  const workerId = await services.registers.createRecord('worker', {
    name: 'Sato',
    role: 'worker',
  });
  await services.registers.createRecord('training', {
    workerId,
    date: TODAY,
    hours: 4.5,
  });
}

/** Calls `onStatement(sql)` before each statement of every later connection. */
function observeStatements({database}, onStatement) {
  const {open} = database;
  database.open = async path => {
    const connection = await open(path);
    const execute = (sql, parameters) => {
      onStatement(sql);
      return connection.execute(sql, parameters);
    };
    return {...connection, execute};
  };
}

function recordStatements(adapters) {
  const statements = [];
  observeStatements(adapters, sql => statements.push(sql));
  return statements;
}

const findButton = name => screen.findByRole('button', {name});

test('a fresh install offers the checklist, import and restore', async () => {
  await renderApp();

  expect(await screen.findByText('0 of 3 done')).toBeOnTheScreen();
  expect(await findButton(/^Import from a spreadsheet/)).toBeOnTheScreen();
  expect(await findButton(/^Restore a backup/)).toBeOnTheScreen();
});

test('adding the first tank from the checklist completes its step', async () => {
  await renderApp();

  await pressControl(/^Add your first tank/);
  await typeText('Client name', 'Aoba Management');
  await typeText('Property name', 'Aoba Heights');
  await pressControl('Save');

  expect(await screen.findByText('1 of 3 done')).toBeOnTheScreen();
});

test('an unfinished checklist does not hide deadlines', async () => {
  await renderApp({seed: services => createExpiringChemical(services, 12)});

  expect(await screen.findByText('0 of 3 done')).toBeOnTheScreen();
  expect(await findButton(/^DPD reagent/)).toBeOnTheScreen();
});

test('the checklist goes once there is a firm, a tank and a job', async () => {
  await renderApp({
    async seed(services) {
      await services.firm.saveFirm({name: 'Sample Water Service'});
      await createDraftJob(services);
    },
  });

  await screen.findByText('Date not set');

  expect(screen.queryByText('Get set up')).toBeNull();
});

test('deadlines show in order, each with its status in words', async () => {
  await renderApp({seed: seedDeadlines});
  await screen.findByText('Date not set');

  const labels = screen
    .getAllByRole('button', {name: / · /})
    .map(row => row.props.accessibilityLabel.replace(/\s/g, ' '));

  expect(labels).toEqual([
    'Aoba Heights, Receiving tank · 4 Jan, 6 days late',
    'Worker training, Sato · 4.5 of 7 hours, 2.5 h short',
    'DPD reagent, Lot 2506 · 22 Jan, 12 days',
    'Hypochlorite, Expiry · 10 Apr, 90 days',
    'Station Annex, Receiving tank · No record',
  ]);
});

test('a count narrows the list to its group', async () => {
  await renderApp({seed: seedDeadlines});

  await pressControl('Overdue, 2', 'checkbox');

  expect(screen.getByText('Aoba Heights')).toBeOnTheScreen();
  expect(screen.queryByText('DPD reagent')).toBeNull();
});

test('the type filter leaves the deadlines of one type', async () => {
  await renderApp({seed: seedDeadlines});

  await pressControl('Filter by type');
  await pressControl('Chemical expiry, 2', 'radio');

  expect(screen.getByText('DPD reagent')).toBeOnTheScreen();
  expect(screen.queryByText('Aoba Heights')).toBeNull();
});

test('a filter without matches offers to show everything', async () => {
  await renderApp({seed: seedDeadlines});
  await pressControl('Filter by type');
  await pressControl('Stool test, 0', 'radio');

  await pressControl('Show all deadlines');

  expect(screen.getByText('Aoba Heights')).toBeOnTheScreen();
});

test('a deadline opens its record', async () => {
  await renderApp({seed: seedDeadlines});

  await pressControl(/^Aoba Heights/);

  expect(await screen.findByText('Next cleaning due')).toBeOnTheScreen();
});

test.each([
  ['Supervisor certificate', 'Renew certificate'],
  ['Stool test', 'Record stool test'],
])('the deadline “%s” docks the action “%s”', async (title, expected) => {
  // The training shortfall is the worker's most urgent deadline.
  await renderApp({
    seed: services =>
      services.registers.createRecord('worker', {
        name: 'Suzuki',
        role: 'supervisor',
        certificateExpiry: '2027-03-11',
        lastStoolTestOn: '2026-07-20',
      }),
  });

  await pressControl(new RegExp(`^${title}, Suzuki`));

  expect(await findButton(expected)).toBeOnTheScreen();
});

test('a deadline turns overdue on a return to the foreground', async () => {
  const {adapters} = await renderApp({
    seed: services => createExpiringChemical(services, 0),
  });
  await screen.findByText('Due today');

  adapters.clock.setNow(new Date('2027-01-12T07:00'));
  changeAppState('active');

  expect(
    await screen.findByRole('checkbox', {name: 'Overdue, 1'}),
  ).toBeOnTheScreen();
});

test('a deadline turns overdue at midnight', async () => {
  const {adapters} = await renderApp({
    seed: services => createExpiringChemical(services, 0),
  });
  await screen.findByText('Due today');
  jest.useFakeTimers();
  adapters.clock.setNow(new Date(`${TODAY}T23:59`));
  changeAppState('active');

  await act(() => jest.advanceTimersByTimeAsync(61 * 1000));
  jest.useRealTimers();

  expect(
    await screen.findByRole('checkbox', {name: 'Overdue, 1'}),
  ).toBeOnTheScreen();
});

test('a failed read shows Retry, which loads the deadlines', async () => {
  const device = createDevice();
  let hasFault = true;
  observeStatements(device.adapters, sql => {
    if (hasFault && sql.includes('FROM trainings')) {
      throw new Error('disk I/O error');
    }
  });
  await renderApp({device, seed: seedDeadlines});
  await screen.findByText('This could not be loaded');
  hasFault = false;

  await pressControl('Retry');

  expect(await findButton(/^DPD reagent/)).toBeOnTheScreen();
});

test('the open job resumes from its card', async () => {
  await renderApp({seed: createDraftJob});

  await pressControl('Resume, Aoba Heights, 0 of 11 steps photographed');

  expect(await screen.findByText('Ventilation running')).toBeOnTheScreen();
});

test('typing in a job does not read the deadlines again', async () => {
  const device = createDevice();
  const statements = recordStatements(device.adapters);
  await renderApp({device, seed: createDraftJob});
  await pressControl(/^Resume/);
  await pressControl(/^Inspection/, 'tab');
  statements.length = 0;

  await typeText('Inside the tank', 'Light sediment');
  await pressControl('Back');
  await waitFor(() => expect(statements.join()).toContain('inside_notes'));
  // This form's read queues behind every refetch that the entry caused.
  await pressControl('Settings', 'tab');
  await pressControl(/^Firm profile,/);
  await screen.findByLabelText('Firm name');

  expect(statements.join()).not.toContain('trainings');
});

async function countHomeStatements(tankCount) {
  const device = createDevice();
  await seedLargeFirm(device.adapters, {tankCount, jobCount: tankCount});
  // Without permission nothing is scheduled, so every statement is Home's.
  device.adapters.permissions.setPermission('notifications', 'blocked');
  const statements = recordStatements(device.adapters);
  await renderApp({device});
  await screen.findByText('Reminders are off');
  await screen.findByText('Back up your records');
  screen.unmount();
  // The file cleanup reads device_state in the background, at its own pace.
  return statements.filter(sql => !sql.includes('device_state')).length;
}

test('Home runs as many SQL statements for 3,000 tanks as for 10', async () => {
  expect(await countHomeStatements(3000)).toBe(await countHomeStatements(10));
});

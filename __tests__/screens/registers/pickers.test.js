import {screen} from '@testing-library/react-native';
import {createCrew, createSite} from '../../support/records';
import {findRow, pressRow} from '../../support/registerScreens';
import {
  pickDate,
  pressControl,
  renderApp,
  typeText,
} from '../../support/renderApp';
import {findPropertyPaywall} from '../../support/subscriptions';

/** Seeds three properties without tanks, and resolves the id of their client. */
async function seedPropertyLimit({registers}) {
  const clientId = await registers.createRecord('client', {name: 'Minato'});
  for (const name of ['East', 'West', 'North']) {
    await registers.createRecord('property', {clientId, name});
  }
  return clientId;
}

test('a client added two pickers deep keeps the input of both forms', async () => {
  await renderApp({
    seed: ({registers}) => registers.createRecord('client', {name: 'Minato'}),
  });
  await pressRow('Add your first tank');
  await typeText('Tank name', 'No. 2');
  await pressRow('Property');
  await pressControl('Add new property');
  await typeText('Property name', 'Sakura Court');

  await pressRow('Client');
  await pressControl('Add new client');
  await typeText('Client name', 'Sakura Estate');
  await pressControl('Save');
  await findRow('Client, Sakura Estate');
  await pressControl('Save');

  expect(await findRow('Property, Sakura Court')).toBeVisible();
  expect(screen.getByLabelText('Tank name')).toHaveDisplayValue('No. 2');
});

test('a purchase at a picker’s limit continues to the form and selects its record', async () => {
  await renderApp({seed: seedPropertyLimit});
  await pressRow('Add your first tank');
  await pressRow('Property');
  await pressControl('Add new property');
  await findPropertyPaywall();

  await pressControl('Buy');
  await typeText('Property name', 'South');
  await pressRow('Client');
  await pressControl('Minato', 'radio');
  await pressControl('Save');

  expect(await findRow('Property, South')).toBeVisible();
});

test('the first-tank form keeps its input when saving meets a limit', async () => {
  await renderApp({
    async seed(services) {
      const clientId = await seedPropertyLimit(services);
      await services.registers.setArchived('client', clientId, true);
    },
  });
  await pressRow('Add your first tank');
  await typeText('Client name', 'Sakura Estate');
  await typeText('Property name', 'Sakura Court');

  await pressControl('Save');
  await findPropertyPaywall();
  await pressControl('Cancel');

  expect(await screen.findByLabelText('Property name')).toHaveDisplayValue(
    'Sakura Court',
  );
});

test('a reagent added from the disinfectant picker is not selected', async () => {
  await renderApp({
    async seed(services) {
      await createSite(services);
      await createCrew(services);
    },
  });
  await pressRow('Start your first job');
  await pressRow('First disinfection');
  await pressControl(/^Sodium hypochlorite/, 'radio');

  await pressRow('First disinfection');
  await pressControl('Add new chemical');
  await pressControl('DPD reagent');
  await pickDate('Expiry date', '2028-01-10');
  await pressControl('Save');

  expect(
    await findRow('First disinfection, Sodium hypochlorite'),
  ).toBeVisible();
});

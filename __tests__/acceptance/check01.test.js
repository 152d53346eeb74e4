import {screen} from '@testing-library/react-native';
import {findRow, openRegisterPath, pressRow} from '../support/registerScreens';
import {pressControl, renderApp, typeText} from '../support/renderApp';

test('acceptance check 1: a new client, property and receiving tank appear in the hierarchy', async () => {
  await renderApp();
  await openRegisterPath('Clients');

  await pressControl('Add client');
  await typeText('Client name', 'Sakura Estate');
  await pressControl('Save');
  await pressRow('Sakura Estate');

  await pressControl('Add property');
  await typeText('Property name', 'Sakura Court');
  await pressControl('Save');
  await pressRow('Sakura Court');

  await pressControl('Add tank');
  await pressControl('Receiving tank', 'radio');
  await pressControl('Save');
  await findRow('Receiving tank, Date not set');
  await pressRow('Receiving tank');

  expect(await screen.findByText('Sakura Estate › Sakura Court')).toBeVisible();
  expect(screen.getByRole('heading', {name: 'Receiving tank'})).toBeVisible();
});

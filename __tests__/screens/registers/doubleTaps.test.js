import {fireEvent, screen} from '@testing-library/react-native';
import {createSite} from '../../support/records';
import {findRow, openRegisterPath} from '../../support/registerScreens';
import {pressControl, renderApp, typeText} from '../../support/renderApp';
import {findPropertyPaywall, seedProperties} from '../../support/subscriptions';

async function pressTwice(name) {
  const control = await findRow(name);
  fireEvent.press(control);
  fireEvent.press(control);
}

/** Also counts the texts of covered screens. */
function countTexts(text) {
  return screen.queryAllByText(text, {includeHiddenElements: true}).length;
}

test('a double tap on a row opens one detail', async () => {
  await renderApp({seed: createSite});
  await openRegisterPath('Clients');

  await pressTwice(/^Aoba Management/);
  await findRow(/^Aoba Heights/);

  expect(countTexts('Aoba Heights')).toBe(2);
});

test('a double tap on Add opens one form', async () => {
  await renderApp();
  await openRegisterPath('Workers');

  await pressTwice('Add worker');
  await typeText('Name', 'Sato');
  await pressControl('Save');

  expect(await findRow(/^Sato/)).toBeVisible();
});

test('a double tap on Add at a limit opens one Paywall', async () => {
  await renderApp({seed: services => seedProperties(services, 3)});
  await openRegisterPath('Clients', 'Aoba Management');

  await pressTwice('Add property');
  await findPropertyPaywall();
  await screen.findAllByRole('radio');

  expect(countTexts(/^You have reached/)).toBe(1);
});

test('Back during a save closes only the form', async () => {
  await renderApp({seed: createSite});
  await openRegisterPath('Clients', 'Aoba Management');
  await pressControl('Edit');
  const saveButton = await findRow('Save');
  const backButton = await findRow('Back');

  fireEvent.press(saveButton);
  fireEvent.press(backButton);
  // This detail's read queues behind the save.
  await pressControl(/^Aoba Heights/);
  await findRow('Add tank');
  await pressControl('Back');

  expect(await findRow('Add property')).toBeVisible();
});

test('a double tap on Save adds one record', async () => {
  await renderApp();
  await openRegisterPath('Workers');
  await pressControl('Add worker');
  await typeText('Name', 'Sato');

  await pressTwice('Save');

  expect(await screen.findByText('1 of 5 workers')).toBeVisible();
});

import {screen} from '@testing-library/react-native';
import {findRow} from '../../support/registerScreens';
import {
  changeAppState,
  pressControl,
  renderApp,
  typeText,
} from '../../support/renderApp';
import {
  PRO_STATUS,
  findPropertyPaywall,
  pressAddProperty,
  seedProperties,
} from '../../support/subscriptions';

/** Opens the Paywall from Add property, with the store behaving as `behavior` says. */
async function renderPaywall(behavior = {}) {
  const {adapters} = await renderApp({
    seed: services => seedProperties(services, 3),
  });
  adapters.billing.configure(behavior);
  await pressAddProperty();
  await findPropertyPaywall();
  return adapters.billing;
}

test('the Paywall shows the store’s prices', async () => {
  await renderPaywall();

  expect(
    await screen.findByRole('radio', {name: 'Monthly, ¥980 a month'}),
  ).toBeVisible();
  expect(
    screen.getByRole('radio', {name: 'Annual, ¥9,800 a year'}),
  ).toBeVisible();
});

test('a purchase continues to the form that was asked for', async () => {
  await renderPaywall();

  await pressControl('Buy');
  await typeText('Property name', 'Building 4');
  await pressControl('Save');

  expect(await findRow(/^Building 4/)).toBeVisible();
});

test('Buy purchases the selected period', async () => {
  const billing = await renderPaywall();

  await pressControl(/^Monthly/, 'radio');
  await pressControl('Buy');
  await screen.findByLabelText('Property name');

  expect(billing.status.expiresAt).toMatch(/^2027-02-/);
});

test('a cancelled purchase stays on the Paywall', async () => {
  await renderPaywall({purchaseOutcome: 'cancelled', delayMs: 200});

  await pressControl('Buy');
  await screen.findByText('Waiting for the store');
  await screen.findByRole('button', {name: 'Buy', disabled: false});

  expect(screen.queryByLabelText('Property name')).toBeNull();
});

test('a pending purchase continues once the store confirms it', async () => {
  const billing = await renderPaywall({purchaseOutcome: 'pending'});
  await pressControl('Buy');
  await screen.findByText(/waiting for payment or approval/);

  billing.configure({status: PRO_STATUS});
  changeAppState('active');

  expect(await screen.findByLabelText('Property name')).toBeVisible();
});

test('a refused purchase names the cause', async () => {
  const billing = await renderPaywall();
  await screen.findAllByRole('radio');

  billing.configure({failure: 'refusal'});
  await pressControl('Buy');

  expect(await screen.findByText(/The store did not accept/)).toBeVisible();
});

test('Retry loads the prices after the store was unreachable', async () => {
  const billing = await renderPaywall({failure: 'error'});
  await screen.findByText(/The store cannot be reached/);

  billing.configure({failure: null});
  await pressControl('Retry');

  expect(await screen.findAllByRole('radio')).toHaveLength(2);
});

test('Restore says when there is nothing to restore', async () => {
  await renderPaywall();

  await pressControl('Restore purchases');

  expect(
    await screen.findByText(/no active subscription to restore/),
  ).toBeVisible();
});

test('a restored subscription continues to the form', async () => {
  const billing = await renderPaywall();

  billing.configure({status: PRO_STATUS});
  await pressControl('Restore purchases');

  expect(await screen.findByLabelText('Property name')).toBeVisible();
});

test('the privacy policy opens from the Paywall', async () => {
  await renderPaywall();

  await pressControl('Privacy policy');

  expect(
    await screen.findByText('Everything stays on this phone'),
  ).toBeVisible();
});

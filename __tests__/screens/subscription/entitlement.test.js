import {screen, waitFor} from '@testing-library/react-native';
import {createDevice} from '../../support/device';
import {waitUntilSaved} from '../../support/jobScreens';
import {readPdfText} from '../../support/previewPdf';
import {createDraftJob} from '../../support/records';
import {
  changeAppState,
  pressControl,
  renderApp,
  unmountApp,
} from '../../support/renderApp';
import {
  completeJobAndShareReport,
  openListedJob,
} from '../../support/reportScreens';
import {
  EXPIRED_STATUS,
  PRO_STATUS,
  findPlanRow,
} from '../../support/subscriptions';

const FAILURES = ['hang', 'error', 'refusal'];

function renderWithStore(behavior, device = createDevice()) {
  device.adapters.billing.configure(behavior);
  return renderApp({device});
}

test.each(FAILURES)(
  'the cached subscription holds past its expiry on a store %s',
  async failure => {
    const {device} = await renderWithStore({status: PRO_STATUS});
    await findPlanRow('Tankarte Pro');
    await waitUntilSaved(device.adapters);
    unmountApp();
    await device.restart();
    device.adapters.clock.setNow(new Date('2027-06-01T10:00:00'));

    await renderWithStore({failure}, device);

    expect(await findPlanRow('Tankarte Pro')).toBeVisible();
  },
);

test('without a cache and without the store, the plan is free', async () => {
  await renderWithStore({status: PRO_STATUS, failure: 'error'});

  expect(await findPlanRow('Free plan')).toBeVisible();
});

test('a return to the foreground refreshes the plan', async () => {
  const {adapters} = await renderWithStore({status: PRO_STATUS});
  await findPlanRow('Tankarte Pro');

  adapters.billing.configure({status: EXPIRED_STATUS});
  changeAppState('active');

  expect(await findPlanRow('Subscription ended')).toBeVisible();
});

test('Manage subscription opens the store’s page', async () => {
  const {adapters} = await renderApp();
  await pressControl('Settings', 'tab');
  await pressControl(/^Subscription, /);

  await pressControl(/^Manage subscription/);

  await waitFor(() => expect(adapters.billing.managementOpenCount).toBe(1));
});

describe.each(FAILURES)('on a store %s', failure => {
  function renderDraftJob() {
    return renderApp({
      seed(services, {billing}) {
        billing.configure({failure});
        return createDraftJob(services);
      },
    });
  }

  test('a job is recorded and its PDF shared', async () => {
    const {adapters} = await renderDraftJob();
    await openListedJob();
    await pressControl('Steps', 'tab');
    await pressControl(/^Shoot step 1/);
    await pressControl('Take photo');
    await screen.findByText('Before cleaning saved');
    await pressControl('Close');

    const path = await completeJobAndShareReport(adapters);

    expect(readPdfText(path)).toMatch(
      /Before cleaning\s+Receiving tank\s+2027-01-10/,
    );
  });

  test('a backup is saved', async () => {
    await renderDraftJob();
    await pressControl('Settings', 'tab');
    await pressControl(/^Backup, /);

    await pressControl('Create backup');
    await pressControl('Save');

    expect(await screen.findByText('Backup complete')).toBeVisible();
  });
});

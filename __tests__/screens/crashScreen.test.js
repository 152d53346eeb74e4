import {act, screen} from '@testing-library/react-native';
import {createSite} from '../support/records';
import {findRow} from '../support/registerScreens';
import {pressControl, renderApp} from '../support/renderApp';

/** Opens a record of an unknown type, whose screen throws while it renders. */
async function renderCrashedApp() {
  const {adapters} = await renderApp({seed: createSite});
  await adapters.notifications.scheduleNotification({
    id: 'unknown-record',
    title: 'Reminder',
    body: 'Reminder',
    timestamp: adapters.clock.getNow().getTime() + 60000,
    channel: {id: 'deadlines', name: 'Deadlines'},
    data: {route: 'RecordDetail', params: JSON.stringify({type: 'unknown'})},
  });
  act(() => adapters.notifications.pressNotification('unknown-record'));
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test('a screen that throws says that the records are safe', async () => {
  await renderCrashedApp();

  expect(await screen.findByText(/is still saved/)).toBeVisible();
});

test('Back to Home shows the records again', async () => {
  await renderCrashedApp();

  await pressControl('Back to Home');

  expect(await findRow(/^Aoba Heights/)).toBeVisible();
});

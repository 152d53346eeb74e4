import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createApp} from '../../src/App';
import {parseDate} from '../../src/domain/dates';
import {createDevice, openServices} from './device';
import {createTestComponents} from './testComponents';

const INITIAL_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

configure({asyncUtilTimeout: 30000});

/**
 * Launches the app on `device` and waits for the tabs. `seed(services, adapters)`
 * runs first, and its result is returned as `seeded`.
 */
export async function renderApp({device = createDevice(), seed} = {}) {
  let seeded;
  if (seed) {
    const {services} = await openServices(device);
    seeded = await seed(services, device.adapters);
    await services.close();
  }
  mountApp(device);
  await screen.findAllByRole('tab');
  return {device, adapters: device.adapters, seeded};
}

/** Launches the app without waiting for a screen. */
export function mountApp({adapters}) {
  const App = createApp({
    ...adapters,
    components: createTestComponents(adapters),
  });
  render(<App initialMetrics={INITIAL_METRICS} />);
}

export function unmountApp() {
  cleanup();
}

/** Kills the app's process and launches it again. */
export async function restartApp(device) {
  unmountApp();
  await device.restart();
  return renderApp({device});
}

/** Waits for the enabled control with `name`, a string or a pattern, and presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the date field that `label` names and picks `date`. */
export async function pickDate(label, date) {
  await pressControl(new RegExp(`^${label}, `));
  fireEvent(
    await screen.findByTestId('date-picker'),
    'change',
    parseDate(date),
  );
  await pressControl('Done');
}

// Compares a count, because a failed poll would print every matching element.
export function waitUntilGone(text) {
  const countMatches = () => screen.queryAllByText(text).length;
  return waitFor(() => expect(countMatches()).toBe(0));
}

/** Moves the app to `'active'` or `'background'`. */
export function changeAppState(state) {
  const {calls, results} = AppState.addEventListener.mock;
  act(() => {
    calls.forEach(([event, listener], index) => {
      if (
        event === 'change' &&
        results[index].value.remove.mock.calls.length === 0
      ) {
        listener(state);
      }
    });
  });
}

import {screen, waitFor} from '@testing-library/react-native';
import {version} from '../../package.json';
import {PALETTES} from '../../src/theme/palettes';
import {pressControl, renderApp, restartApp} from '../support/renderApp';

async function openSettings() {
  const app = await renderApp();
  await pressControl('Settings', 'tab');
  return app;
}

test('the chosen language outlasts a restart', async () => {
  const {device} = await openSettings();
  await pressControl(/^Language,/);
  await pressControl('日本語', 'radio');
  await pressControl('ホーム', 'tab');
  await screen.findByText('タンカルテへようこそ');

  await restartApp(device);

  expect(await screen.findByRole('tab', {name: '設定'})).toBeOnTheScreen();
});

test('the report language leaves the app’s language alone', async () => {
  await openSettings();

  await pressControl(/^Report language,/);
  await pressControl('日本語', 'radio');

  expect(
    screen.getByRole('button', {name: 'Report language, 日本語'}),
  ).toBeOnTheScreen();
});

test.each([
  ['Light', PALETTES.light],
  ['Dark', PALETTES.dark],
])('the %s theme applies at once', async (label, palette) => {
  await openSettings();

  await pressControl(/^Theme,/);
  await pressControl(label, 'radio');

  expect(screen.getByText('Theme')).toHaveStyle({color: palette.text});
});

test.each([
  'Firm profile',
  'Subscription',
  'Backup',
  'Restore a backup',
  'Import CSV',
  'Export CSV',
  'Records for a period',
])('the %s row opens a screen', async title => {
  await openSettings();

  await pressControl(new RegExp(`^${title},`));

  await waitFor(() =>
    expect(screen.getByRole('button', {name: 'Back'})).toBeOnTheScreen(),
  );
});

test.each([
  `Version ${version}`,
  'Your data stays on this phone',
  'Cloud backup is off',
  /does not replace official judgement/,
])('About shows %s', async text => {
  await openSettings();

  await pressControl(/^About Tankarte/);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a licence opens with its text', async () => {
  await openSettings();
  await pressControl(/^About Tankarte/);
  await pressControl(/^Open-source licences/);

  await pressControl(/^Plus Jakarta Sans/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
